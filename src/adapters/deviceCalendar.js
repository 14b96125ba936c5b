export const deviceCalendar = {};
