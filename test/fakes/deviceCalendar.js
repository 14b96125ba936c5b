/** The user accepts the system prompt. While `isFailing` is set, `addEvent` rejects. */
export function createFakeDeviceCalendar({
  permissions,
  hasWritableCalendar = true,
  isCalendarFailing = false,
}) {
  const deviceCalendar = {
    permission: permissions?.calendar ?? 'granted',
    isFailing: isCalendarFailing,
    addedOccurrences: [],

    async requestPermission() {
      if (deviceCalendar.permission === 'undetermined') deviceCalendar.permission = 'granted';
      return deviceCalendar.permission;
    },
    async addEvent(occurrence) {
      if (deviceCalendar.permission !== 'granted') throw new Error('permission is not "granted"');
      if (deviceCalendar.isFailing) throw new Error('Fake calendar failure');
      if (!hasWritableCalendar) return 'noCalendar';
      deviceCalendar.addedOccurrences.push(occurrence);
      return 'added';
    },
  };
  return deviceCalendar;
}
