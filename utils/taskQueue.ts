export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects only its task. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Each call resolves with a run of `task` that starts after it. Runs never overlap. */
export function coalesceCalls<T>(task: () => Promise<T>): () => Promise<T> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<T> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
