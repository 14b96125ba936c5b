import { createRuntime } from '../../src/services/runtime';
import { createFakeServices } from '../fakes/services';

/** Runs the promises and zero-delay timers that are pending, and those that they start. */
export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(10);
}

/** Starts the app without screens, on `createFakeServices(config)`. */
export async function startRuntime(config) {
  const runtime = createRuntime(createFakeServices(config));
  await runtime.loadData();
  const stopServices = runtime.startServices();
  await flushTasks();
  return { ...runtime, stopServices };
}
