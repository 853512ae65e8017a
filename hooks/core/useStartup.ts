import { useCallback, useEffect, useState } from 'react';

import { loadUiFonts } from '@/device/uiFonts';
import { restoreSession } from '@/services/account/session';
import { loadCachedEntitlement } from '@/services/entitlement';
import { describeError } from '@/utils/errors';

type StartupStatus = { phase: 'loading' | 'ready' } | { phase: 'failed'; message: string };

/** Loads everything that the first screen needs. Returns the status and a function that retries. */
export function useStartup(): [StartupStatus, () => void] {
  const [status, setStatus] = useState<StartupStatus>({ phase: 'loading' });

  const startApp = useCallback(() => {
    // The app is usable in the system font, so a font error is only logged.
    Promise.all([
      restoreSession(),
      loadCachedEntitlement(),
      loadUiFonts().catch(console.error),
    ]).then(
      () => setStatus({ phase: 'ready' }),
      (error: unknown) => setStatus({ phase: 'failed', message: describeError(error) }),
    );
  }, []);

  useEffect(startApp, [startApp]);
  return [status, startApp];
}
