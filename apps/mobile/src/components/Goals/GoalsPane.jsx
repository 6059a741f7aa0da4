export function GoalsPane() {
  return null;
}
