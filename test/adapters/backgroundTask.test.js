import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTask } from '../../src/adapters/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('registers the task that it defined', async () => {
  await backgroundTask.registerRefreshTask(async () => true);

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenLastCalledWith(taskName, {
    minimumInterval: 360,
  });
});

test.each([
  [true, 1],
  [false, 2],
])(
  'a refresh that resolves to %s gives the task result %i',
  async (hasSucceeded, expectedResult) => {
    await backgroundTask.registerRefreshTask(async () => hasSucceeded);

    const [, runTask] = TaskManager.defineTask.mock.lastCall;
    expect(await runTask()).toBe(expectedResult);
  },
);

test('rejects when the system refuses the registration', async () => {
  BackgroundTask.registerTaskAsync.mockRejectedValueOnce(new Error('Not configured'));

  await expect(backgroundTask.registerRefreshTask(async () => true)).rejects.toThrow(
    'Not configured',
  );
});
