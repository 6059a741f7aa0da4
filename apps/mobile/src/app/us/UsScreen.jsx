export default function UsScreen() {
  return null;
}
