/**
 * Runs `task` once at a time. Calls made during a run share one further run,
 * so each caller gets a result that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  function startNextRun(): Promise<void> {
    nextRun = null;
    return runTask();
  }

  function runTask(): Promise<void> {
    if (currentRun) {
      return (nextRun ??= currentRun.then(startNextRun, startNextRun));
    }
    // Deferred, so that `currentRun` is set if `task` causes another call.
    currentRun = Promise.resolve()
      .then(task)
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  }

  return runTask;
}
