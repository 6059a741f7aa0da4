export function CapsuleCelebration() {
  return null;
}
