import { runBackgroundRefresh } from '../../src/services/backgroundRefresh';
import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../fakes/services';
import { listTitles, startSyncedDevices } from '../support/syncDevices';
import { parseLocalTime } from '../support/time';

const DAILY_EVENT = {
  date: '2027-01-01',
  repeat: 'custom',
  intervalN: 1,
  intervalUnit: 'day',
  reminders: [{ kind: 'sameDay' }],
};

test('a background launch loads the data and schedules 60 alerts', async () => {
  const services = createFakeServices({ events: [DAILY_EVENT] });

  await runBackgroundRefresh(createRuntime(services));

  expect(services.notifier.scheduledItems).toHaveLength(60);
});

test('a later refresh extends the schedule', async () => {
  const runtime = createRuntime(createFakeServices({ events: [DAILY_EVENT] }));
  await runBackgroundRefresh(runtime);

  jest.setSystemTime(parseLocalTime('2027-03-01 08:00'));
  await runBackgroundRefresh(runtime);

  expect(runtime.services.notifier.scheduledItems.at(-1).fireAt).toBe(
    parseLocalTime('2027-04-29 09:00'),
  );
});

test('a refresh schedules the alerts of an event from another device', async () => {
  const { account } = await startSyncedDevices([DAILY_EVENT]);
  const services = createFakeServices({ iCloudAccount: account, settings: { syncEnabled: true } });

  await runBackgroundRefresh(createRuntime(services));

  expect(services.notifier.scheduledItems).toHaveLength(60);
});

describe('after a failure to schedule the alerts', () => {
  function createFailingRuntime(config) {
    const services = createFakeServices(config);
    jest.spyOn(services.notifier, 'scheduleNotifications').mockRejectedValue(new Error('Failed'));
    return createRuntime(services);
  }

  test('the widgets are still updated', async () => {
    const runtime = createFailingRuntime({ events: [{ title: 'Sam' }] });

    await runBackgroundRefresh(runtime);

    expect(runtime.services.widgetStorage.snapshotJson).toContain('Sam');
  });

  test('sync still runs', async () => {
    const { account: iCloudAccount } = await startSyncedDevices();
    const runtime = createFailingRuntime({ iCloudAccount, settings: { syncEnabled: true } });

    await runBackgroundRefresh(runtime);

    expect(listTitles(runtime)).toEqual(['Sam']);
  });

  test('the refresh resolves to false', async () => {
    expect(await runBackgroundRefresh(createFailingRuntime())).toBe(false);
  });
});

test('a refresh during the launch does not load the events a second time', async () => {
  const runtime = createRuntime(createFakeServices({ events: [DAILY_EVENT] }));
  const handleEventsChange = jest.fn();
  runtime.stores.events.subscribe(handleEventsChange);

  await Promise.all([runtime.loadData(), runBackgroundRefresh(runtime)]);

  expect(handleEventsChange).toHaveBeenCalledTimes(1);
});

test('a failed load keeps the pending alerts', async () => {
  const services = createFakeServices({ events: [DAILY_EVENT] });
  await runBackgroundRefresh(createRuntime(services));

  services.storage.isFailing = true;
  await runBackgroundRefresh(createRuntime(services));

  expect(services.notifier.scheduledItems).toHaveLength(60);
});

test.each([
  [false, true],
  [true, false],
])('with isStorageFailing %s, the refresh resolves to %s', async (isStorageFailing, expected) => {
  const runtime = createRuntime(createFakeServices({ isStorageFailing }));

  expect(await runBackgroundRefresh(runtime)).toBe(expected);
});
