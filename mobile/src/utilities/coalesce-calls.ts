/** Calls made while `task` is running share one further run. `task` must not reject. */
export function coalesceCalls(task: () => Promise<unknown>): () => Promise<void> {
  let currentRun = Promise.resolve();
  let queuedRun: Promise<void> | undefined;

  return () => {
    queuedRun ??= currentRun.then(async () => {
      queuedRun = undefined;
      await task();
    });
    currentRun = queuedRun;
    return queuedRun;
  };
}
