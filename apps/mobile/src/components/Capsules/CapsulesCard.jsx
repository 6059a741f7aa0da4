export function CapsulesCard() {
  return null;
}
