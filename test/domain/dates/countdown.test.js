import { getCountdown } from '../../../src/domain/dates/countdown';
import { createOccurrence } from '../../../src/domain/dates/occurrences';
import { createEvent } from '../../support/factories';
import { parseLocalTime, TIME_ZONES } from '../../support/time';

function getCountdownAt(now, date, time = null) {
  return getCountdown(createOccurrence(createEvent({ date, time }), date), parseLocalTime(now));
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2026-08-25 23:59', '2026-08-25', { scale: 'today' }],
    ['2026-08-25 22:24', '2026-08-27', { scale: 'days', count: 2 }],
    // Cairo's 30 April has no 00:00.
    ['2027-04-30 12:00', '2027-05-01', { scale: 'tomorrow' }],
    ['2027-07-01 12:00', '2027-08-29', { scale: 'days', count: 59 }],
    ['2027-07-01 12:00', '2027-08-30', { scale: 'months', count: 2 }],
    ['2027-01-09 12:00', '2027-05-08', { scale: 'months', count: 3 }],
    ['2027-01-09 12:00', '2027-05-09', { scale: 'months', count: 4 }],
    ['2027-01-09 00:00', '2027-01-08', { scale: 'daysAgo', count: 1 }],
  ])('at %s, an all-day event on %s gives %j', (now, date, expectedCountdown) => {
    expect(getCountdownAt(now, date)).toEqual(expectedCountdown);
  });

  test.each([
    ['2027-01-08 23:00', { scale: 'tomorrow' }],
    ['2027-01-09 10:01', { scale: 'hours', count: 3 }],
    ['2027-01-09 13:00', { scale: 'hours', count: 1 }],
    ['2027-01-09 13:01', { scale: 'minutes', count: 59 }],
    ['2027-01-09 13:59:40', { scale: 'minutes', count: 1 }],
    ['2027-01-09 14:00:59', { scale: 'now' }],
    ['2027-01-09 14:01', { scale: 'today' }],
    ['2027-01-10 00:00', { scale: 'daysAgo', count: 1 }],
  ])('at %s, an event on 9 January at 14:00 gives %j', (now, expectedCountdown) => {
    expect(getCountdownAt(now, '2027-01-09', '14:00')).toEqual(expectedCountdown);
  });
});
