import { flushTasks, startRuntime } from '../support/startRuntime';

async function changeTimeZone({ system }) {
  setTimeZone('Asia/Baghdad');
  system.emitForeground();
  await flushTasks();
}

test('a time zone change reloads the runtime', async () => {
  const { services } = await startRuntime();

  await changeTimeZone(services);

  expect(services.system.reloadCount).toBe(1);
});

test('a lock defers the reload', async () => {
  const { services, reload } = await startRuntime();
  reload.acquireLock();

  await changeTimeZone(services);

  expect(services.system.reloadCount).toBe(0);
});

test('releasing the lock runs the deferred reload', async () => {
  const { services, reload } = await startRuntime();
  const releaseLock = reload.acquireLock();
  await changeTimeZone(services);

  releaseLock();
  await flushTasks();

  expect(services.system.reloadCount).toBe(1);
});
