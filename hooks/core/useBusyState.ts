import { useState } from 'react';

type RunWhileBusy = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns whether a task is running, and the function that runs one. */
export function useBusyState(): [boolean, RunWhileBusy] {
  const [isBusy, setIsBusy] = useState(false);
  const runWhileBusy: RunWhileBusy = (task) => {
    setIsBusy(true);
    return task().finally(() => setIsBusy(false));
  };
  return [isBusy, runWhileBusy];
}
