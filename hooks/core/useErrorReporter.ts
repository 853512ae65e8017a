import { useCallback } from 'react';

import { useDialog } from '@/context/dialog';
import { useOpenUpgrade } from '@/context/upgrade';
import { LimitReachedError } from '@/rules/limits';
import { describeError } from '@/utils/errors';

/** Returns a function that shows an error to the user. A free limit opens the upgrade screen. */
export function useErrorReporter(): (error: unknown) => void {
  const dialog = useDialog();
  const openUpgrade = useOpenUpgrade();
  return useCallback(
    (error) => {
      if (error instanceof LimitReachedError) openUpgrade(error.limit);
      else void dialog.showMessage("That didn't work", describeError(error));
    },
    [dialog, openUpgrade],
  );
}
