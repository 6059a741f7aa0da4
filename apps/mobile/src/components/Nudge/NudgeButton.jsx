export function NudgeButton() {
  return null;
}
