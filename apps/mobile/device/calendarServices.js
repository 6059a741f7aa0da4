export const calendarServices = {};
