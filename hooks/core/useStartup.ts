import { useCallback, useEffect, useState } from 'react';

import { subscribeToExternalSettingChanges } from '@/device/externalSettingChanges';
import { loadUiFonts } from '@/device/uiFonts';
import { removeOrphanedToken, restoreSession } from '@/services/account/session';
import { loadCachedEntitlement } from '@/services/entitlement';
import { preloadPdfEngine } from '@/services/sending';
import { describeError } from '@/utils/errors';

/** Long enough for the first screen to finish rendering. */
const PDF_PRELOAD_DELAY_MS = 500;

type StartupStatus = { phase: 'loading' | 'ready' } | { phase: 'failed'; message: string };

/** Loads everything that the first screen needs. Returns the status and a function that retries. */
export function useStartup(): [StartupStatus, () => void] {
  const [status, setStatus] = useState<StartupStatus>({ phase: 'loading' });

  const showFailure = useCallback((error: unknown) => {
    setStatus({ phase: 'failed', message: describeError(error) });
  }, []);

  const startApp = useCallback(() => {
    // The app is usable in the system font, so a font error is only logged.
    Promise.all([
      restoreSession(),
      loadCachedEntitlement(),
      loadUiFonts().catch(console.error),
    ]).then(() => setStatus({ phase: 'ready' }), showFailure);
  }, [showFailure]);

  useEffect(() => {
    startApp();
    removeOrphanedToken().catch(console.error);
  }, [startApp]);

  // Follows a sign-in or sign-out in another browser tab.
  useEffect(() => {
    return subscribeToExternalSettingChanges(() => void restoreSession().catch(showFailure));
  }, [showFailure]);

  useEffect(() => {
    if (status.phase !== 'ready') return;
    const timer = setTimeout(preloadPdfEngine, PDF_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status.phase]);

  return [status, startApp];
}
