export function createCalendarServices() {
  return { calendarFiles: { pickFile: jest.fn(async () => null) } };
}
