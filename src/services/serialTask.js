import pLimit from 'p-limit';

/**
 * Wraps the async function `task` so that its runs never overlap. `onError` receives the error of
 * a run that `scheduleRun` started; `runTask` rejects to its caller.
 */
export function createSerialTask(task, onError) {
  const enqueueRun = pLimit(1);
  let timeoutId;

  const runTask = () => enqueueRun(task);
  const cancelScheduledRun = () => clearTimeout(timeoutId);

  /** Runs after the current render. Calls in the same tick share one run. */
  function scheduleRun() {
    cancelScheduledRun();
    timeoutId = setTimeout(() => runTask().catch(onError), 0);
  }

  return { runTask, scheduleRun, cancelScheduledRun };
}
