export function IdeasPane() {
  return null;
}
