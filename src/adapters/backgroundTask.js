import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundTask = {
  /**
   * Has the system call `runRefresh`, which resolves to whether it succeeded. Call this while the
   * bundle loads: a background launch may mount no component.
   */
  registerRefreshTask(runRefresh) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK_NAME, async () => ((await runRefresh()) ? Success : Failed));
    return BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
