export default function PairingScreen() {
  return null;
}
