import { HOUR_MS } from '../../src/domain/dates/localTime';
import { createEventInput } from '../../src/domain/events/records';
import { eraseAllData } from '../../src/services/eraseData';
import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../fakes/services';
import { readCurrentWidgets } from '../support/readWidgets';
import { flushTasks, startRuntime } from '../support/startRuntime';
import { parseLocalTime } from '../support/time';

const events = [
  { id: 'dinner', title: 'Dinner', date: '2027-01-09', time: '19:00' },
  { id: 'trip', title: 'Trip', date: '2027-06-01' },
];

function parseSnapshot(services) {
  return JSON.parse(services.widgetStorage.snapshotJson);
}

test('a launch writes the snapshot and reloads the widgets', async () => {
  const { services } = await startRuntime({ events });

  expect(readCurrentWidgets(services).featured.title).toBe('Dinner');
  expect(services.widgetStorage.reloadCount).toBe(1);
});

test('an added event reaches the widgets', async () => {
  const { services, stores } = await startRuntime();

  await stores.events
    .getState()
    .addEvents([createEventInput({ title: 'Exam', date: '2027-01-15' })]);
  await flushTasks();

  expect(readCurrentWidgets(services).featured.title).toBe('Exam');
});

test('a pin reaches the widgets', async () => {
  const { services, stores } = await startRuntime({ events });

  await stores.settings.getState().updateSettings({ widgetEventId: 'trip' });
  await flushTasks();

  expect(readCurrentWidgets(services).featured.title).toBe('Trip');
});

test('a deleted pinned event falls back to the nearest', async () => {
  const { services, stores } = await startRuntime({ events, settings: { widgetEventId: 'trip' } });

  await stores.events.getState().deleteEvent('trip');
  await flushTasks();

  expect(readCurrentWidgets(services).featured.title).toBe('Dinner');
});

test('a change of language reaches the widgets', async () => {
  const { services, stores } = await startRuntime();

  await stores.settings.getState().updateSettings({ language: 'ar' });
  await flushTasks();

  expect(readCurrentWidgets(services).message).toBe('أضف مناسبة في التطبيق');
});

test('erasing all data leaves the snapshot of a new installation', async () => {
  const newInstallation = await startRuntime();
  const runtime = await startRuntime({
    events,
    settings: { widgetEventId: 'trip', language: 'ckb' },
  });

  await eraseAllData(runtime, { includesICloud: false });

  expect(parseSnapshot(runtime.services)).toEqual(parseSnapshot(newInstallation.services));
});

test('a return to the foreground hours later on the same day reloads nothing', async () => {
  const { services } = await startRuntime({ events });

  jest.setSystemTime(parseLocalTime('2027-01-09 18:30'));
  services.system.emitForeground();
  await flushTasks();

  expect(services.widgetStorage.reloadCount).toBe(1);
});

test('a second launch with the same data reloads nothing', async () => {
  const { services } = await startRuntime({ events });
  const secondRuntime = createRuntime(services);
  await secondRuntime.loadData();

  await secondRuntime.widgets.updateWidgets();

  expect(services.widgetStorage.reloadCount).toBe(1);
});

test('an event that passes while the app is open leaves the items', async () => {
  jest.setSystemTime(parseLocalTime('2027-01-09 18:30'));
  const { services } = await startRuntime({ events });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(parseSnapshot(services).items).toMatchObject([{ eventId: 'trip' }]);
});

test('midnight extends the timeline while the app is open', async () => {
  jest.setSystemTime(parseLocalTime('2027-01-09 23:30'));
  const { services } = await startRuntime({ events });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(parseSnapshot(services).timelineEnd).toBe('2027-03-13T00:00');
});

test('updateWidgets reads the clock although no service was started', async () => {
  const { services, widgets, loadData } = createRuntime(createFakeServices({ events }));
  await loadData();
  jest.setSystemTime(parseLocalTime('2027-05-31 03:00'));

  await widgets.updateWidgets();

  expect(readCurrentWidgets(services).featured.countdownText).toBe('Tomorrow');
});

describe('after a failed write', () => {
  async function failDeletionWrite() {
    const { services, stores } = await startRuntime({ events });
    services.widgetStorage.isFailing = true;
    await stores.events.getState().deleteEvent('dinner');
    await flushTasks();
    services.widgetStorage.isFailing = false;
    return services;
  }

  test('the error is logged', async () => {
    const services = await failDeletionWrite();

    expect(services.logger.errors).toEqual([new Error('Fake widget storage failure')]);
  });

  test('the next return to the foreground writes the snapshot', async () => {
    const services = await failDeletionWrite();

    services.system.emitForeground();
    await flushTasks();

    expect(readCurrentWidgets(services).featured.title).toBe('Trip');
  });
});

test('a device without widgets gets no snapshot', async () => {
  const { services } = await startRuntime({ events, hasWidgets: false });

  expect(services.widgetStorage.snapshotJson).toBeNull();
});
