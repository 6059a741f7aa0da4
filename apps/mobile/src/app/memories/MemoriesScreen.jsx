export default function MemoriesScreen() {
  return null;
}
