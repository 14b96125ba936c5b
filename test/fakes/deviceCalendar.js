export function createFakeDeviceCalendar() {
  return {};
}
