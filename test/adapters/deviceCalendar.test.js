/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { deviceCalendar } from '../../src/adapters/deviceCalendar';
import { createEvent } from '../support/factories';
import { TIME_ZONES } from '../support/time';

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

/** `createEvent` rejects once the calendar holds `capacity` entries. */
function createCalendar({ capacity = Infinity, ...fields } = {}) {
  const entries = [];
  return {
    allowsModifications: true,
    isVisible: true,
    isPrimary: false,
    entries,
    async createEvent(details) {
      if (entries.length === capacity) throw new Error('Event could not be created');
      entries.push(details);
      return { delete: async () => entries.splice(entries.indexOf(details), 1) };
    },
    ...fields,
  };
}

function installCalendar(fields) {
  const calendar = createCalendar(fields);
  if (Platform.OS === 'ios') Calendar.getDefaultCalendarSync.mockReturnValue(calendar);
  else Calendar.getCalendars.mockResolvedValue([calendar]);
  return calendar;
}

function addEvent(fields, timeZone = 'UTC') {
  setTimeZone(timeZone);
  const event = createEvent({ date: '2027-04-30', ...fields });
  return deviceCalendar.addEvent({ event, date: event.date }, timeZone);
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true, expires: 'never' }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true, expires: 'never' }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false, expires: 'never' }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  Calendar.requestCalendarPermissions.mockResolvedValue(response);

  expect(await deviceCalendar.requestPermission()).toBe(expectedPermission);
});

test('requests write-only access', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({ status: 'granted', granted: true });

  await deviceCalendar.requestPermission();

  expect(Calendar.requestCalendarPermissions).toHaveBeenLastCalledWith(true);
});

test('resolves to "added" once the entry exists', async () => {
  installCalendar();

  expect(await addEvent()).toBe('added');
});

test('writes a timed event in the time zone of the device', async () => {
  const { entries } = installCalendar();

  await addEvent({ title: 'Launch', note: 'Room 2', time: '14:00' }, 'Asia/Baghdad');

  expect(entries).toEqual([
    {
      title: 'Launch',
      notes: 'Room 2',
      allDay: false,
      startDate: new Date('2027-04-30T11:00:00Z'),
      endDate: new Date('2027-04-30T12:00:00Z'),
      timeZone: 'Asia/Baghdad',
      recurrenceRule: null,
    },
  ]);
});

test('rejects if the calendar refuses the entry', async () => {
  installCalendar({ capacity: 0 });

  await expect(addEvent()).rejects.toThrow('Event could not be created');
});

if (Platform.OS === 'ios') {
  const mockDefaultCalendarError = (code) =>
    Calendar.getDefaultCalendarSync.mockImplementation(() => {
      throw Object.assign(new Error('Calling getDefaultCalendarSync has failed'), { code });
    });

  test.each([
    ['America/New_York', '2027-04-30T04:00:00Z'],
    ['Pacific/Auckland', '2027-04-29T12:00:00Z'],
    ['Africa/Cairo', '2027-04-29T22:00:00Z'],
  ])('an all-day entry in %s starts and ends at %s', async (timeZone, expectedInstant) => {
    const { entries } = installCalendar();

    await addEvent({}, timeZone);

    const expectedDate = new Date(expectedInstant);
    expect(entries).toMatchObject([
      { allDay: true, startDate: expectedDate, endDate: expectedDate },
    ]);
  });

  test('a yearly rule has no end', async () => {
    const { entries } = installCalendar();

    await addEvent({ repeat: 'yearly' });

    expect(entries[0].recurrenceRule).toEqual({ frequency: 'yearly' });
  });

  test('resolves to "noCalendar" without a default calendar', async () => {
    mockDefaultCalendarError('ERR_DEFAULT_CALENDAR_NOT_FOUND');

    expect(await addEvent()).toBe('noCalendar');
  });

  test('rejects if reading the default calendar fails for another reason', async () => {
    mockDefaultCalendarError('ERR_PERMISSIONS_MANAGER_NOT_FOUND');

    await expect(addEvent()).rejects.toThrow('getDefaultCalendarSync has failed');
  });
}

if (Platform.OS === 'android') {
  test.each(TIME_ZONES)('an all-day entry in %s spans the UTC day', async (timeZone) => {
    const { entries } = installCalendar();

    await addEvent({}, timeZone);

    expect(entries[0]).toMatchObject({
      allDay: true,
      startDate: new Date('2027-04-30T00:00:00Z'),
      endDate: new Date('2027-05-01T00:00:00Z'),
      timeZone: 'UTC',
    });
  });

  test('a yearly rule has an occurrence count', async () => {
    const { entries } = installCalendar();

    await addEvent({ repeat: 'yearly' });

    expect(entries[0].recurrenceRule).toEqual({ frequency: 'yearly', interval: 1, occurrence: 51 });
  });

  test('prefers the primary calendar', async () => {
    const primaryCalendar = createCalendar({ isPrimary: true });
    Calendar.getCalendars.mockResolvedValue([createCalendar(), primaryCalendar]);

    await addEvent();

    expect(primaryCalendar.entries).toHaveLength(1);
  });

  test.each([
    ['no calendar', []],
    ['only a read-only calendar', [createCalendar({ allowsModifications: false })]],
    ['only a hidden calendar', [createCalendar({ isVisible: false })]],
  ])('resolves to "noCalendar" with %s', async (_, calendars) => {
    Calendar.getCalendars.mockResolvedValue(calendars);

    expect(await addEvent()).toBe('noCalendar');
  });

  test('a failure after some of the entries removes them', async () => {
    const { entries } = installCalendar({ capacity: 3 });

    await expect(addEvent({ date: '2027-01-31', repeat: 'monthly' })).rejects.toThrow();

    expect(entries).toEqual([]);
  });
}
