/**
 * Wraps `task` so that its runs never overlap. All calls made during a run share one further run,
 * so each call resolves after a run that started no earlier than the call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | undefined;

  function startQueuedRun(): Promise<void> {
    queuedRun = undefined;
    return task();
  }

  return () => {
    queuedRun ??= currentRun.then(startQueuedRun, startQueuedRun);
    currentRun = queuedRun;
    return queuedRun;
  };
}
