export function ReminderPrimer() {
  return null;
}
