import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { getEntryPeriod, planAndroidEntries, planIosEntries } from '../domain/calendarEntries';
import { addDays } from '../domain/dates/calendarDate';
import { toTimestamp } from '../domain/dates/localTime';

const iosPlatform = {
  planEntries: planIosEntries,

  async findCalendar() {
    try {
      return Calendar.getDefaultCalendarSync();
    } catch (error) {
      if (error.code === 'ERR_DEFAULT_CALENDAR_NOT_FOUND') return null;
      throw error;
    }
  },

  /** EventKit takes the local day of each date, and includes the end day. */
  getAllDayFields(date) {
    const localMidnight = new Date(toTimestamp(date, '00:00'));
    return { startDate: localMidnight, endDate: localMidnight };
  },
};

const androidPlatform = {
  planEntries: planAndroidEntries,

  /** Android has no default calendar. An account's primary one is the least likely to be shared. */
  async findCalendar() {
    const calendars = (await Calendar.getCalendars()).filter(
      (calendar) => calendar.allowsModifications && calendar.isVisible,
    );
    return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0] ?? null;
  },

  /** The calendar provider takes the UTC day of each date, and excludes the end day. */
  getAllDayFields(date) {
    return { startDate: new Date(date), endDate: new Date(addDays(date, 1)), timeZone: 'UTC' };
  },
};

const platform = Platform.OS === 'ios' ? iosPlatform : androidPlatform;

function getTimedFields(date, time, timeZone) {
  const { startAt, endAt } = getEntryPeriod(date, time);
  return { startDate: new Date(startAt), endDate: new Date(endAt), timeZone };
}

/** Shows the system prompt unless it was answered. Resolves to `granted` or `denied`. */
async function requestPermission() {
  const isWriteOnly = true;
  const { granted } = await Calendar.requestCalendarPermissions(isWriteOnly);
  return granted ? 'granted' : 'denied';
}

/**
 * Copies the event of `occurrence`, from that occurrence on. Resolves to `added`, or to
 * `noCalendar` if no calendar is writable. A failure removes the entries already created, so that
 * a retry does not duplicate them.
 */
async function addEvent(occurrence, timeZone) {
  const calendar = await platform.findCalendar();
  if (calendar === null) return 'noCalendar';

  const { title, note, time } = occurrence.event;
  const allDay = time === null;
  const createdEntries = [];
  try {
    for (const { date, recurrenceRule } of platform.planEntries(occurrence)) {
      const dateFields = allDay
        ? platform.getAllDayFields(date)
        : getTimedFields(date, time, timeZone);
      createdEntries.push(
        await calendar.createEvent({ title, notes: note, allDay, recurrenceRule, ...dateFields }),
      );
    }
  } catch (error) {
    await Promise.all(createdEntries.map((entry) => entry.delete()));
    throw error;
  }
  return 'added';
}

export const deviceCalendar = { requestPermission, addEvent };
