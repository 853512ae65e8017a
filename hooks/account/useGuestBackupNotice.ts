import { useEffect, useState } from 'react';

import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import { claimGuestBackupNotice } from '@/services/account/guestBackupNotice';

import { useSession } from './useSession';

interface GuestBackupNotice {
  isVisible: boolean;
  dismissNotice: () => void;
}

/** Becomes visible the first time that `isSent` is true for a guest, and never again. */
export function useGuestBackupNotice(isSent: boolean): GuestBackupNotice {
  const { mode, store } = useSession();
  const reportError = useErrorReporter();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isSent || mode !== 'guest') return;
    claimGuestBackupNotice(store).then((isClaimed) => {
      if (isClaimed) setIsVisible(true);
    }, reportError);
  }, [isSent, mode, store, reportError]);

  return { isVisible, dismissNotice: () => setIsVisible(false) };
}
