import { useRef } from 'react';

import { useErrorReporter } from './useErrorReporter';

/** Wraps an event handler: errors are shown, and calls are ignored while an async one runs. */
export function useAction(handler: (() => unknown) | undefined): () => void {
  const reportError = useErrorReporter();
  const isRunning = useRef(false);

  async function runHandler(): Promise<void> {
    isRunning.current = true;
    try {
      await handler?.();
    } catch (error) {
      reportError(error);
    } finally {
      isRunning.current = false;
    }
  }

  return () => {
    if (!isRunning.current) void runHandler();
  };
}
