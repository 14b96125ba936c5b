import { startRuntime } from '../support/startRuntime';
import { parseLocalTime } from '../support/time';

async function startAgenda(events) {
  const { stores, services } = await startRuntime({ events });
  return function getAgendaAt(localTime) {
    jest.setSystemTime(parseLocalTime(localTime));
    services.system.emitForeground();
    return stores.agenda.getState();
  };
}

function listTitles(occurrences) {
  return occurrences.map(({ event }) => event.title);
}

test('upcoming events are ordered by next occurrence, all-day ones first', async () => {
  const getAgendaAt = await startAgenda([
    { title: 'Next year', date: '1990-01-08', repeat: 'yearly' },
    { title: 'Timed', date: '2027-01-10', time: '08:00' },
    { title: 'Whole day', date: '2027-01-10' },
  ]);

  expect(listTitles(getAgendaAt('2027-01-09 10:00').upcoming)).toEqual([
    'Whole day',
    'Timed',
    'Next year',
  ]);
});

test('a one-time event moves to the top of past after its minute', async () => {
  const getAgendaAt = await startAgenda([
    { title: 'Old', date: '2026-01-01' },
    { title: 'Call', date: '2027-01-09', time: '11:00' },
  ]);

  expect(listTitles(getAgendaAt('2027-01-09 11:01').past)).toEqual(['Call', 'Old']);
});

test('a tick that changes nothing keeps the same state', async () => {
  const getAgendaAt = await startAgenda([{ date: '2027-02-01' }]);

  expect(getAgendaAt('2027-01-09 10:01')).toBe(getAgendaAt('2027-01-09 10:02'));
});

test('setting the clock back restores the earlier occurrence', async () => {
  const getAgendaAt = await startAgenda([{ date: '2000-01-05', repeat: 'yearly' }]);

  expect(getAgendaAt('2027-01-01 10:00').upcoming[0].date).toBe('2027-01-05');
});
