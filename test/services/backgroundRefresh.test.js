import { runBackgroundRefresh } from '../../src/services/backgroundRefresh';
import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../fakes/services';
import { startSyncedDevices } from '../support/syncDevices';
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
