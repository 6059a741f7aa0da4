export function CalendarPane() {
  return null;
}
