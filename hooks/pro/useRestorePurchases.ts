import { useDialog } from '@/context/dialog';
import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import type { Billing } from '@/services/billing';
import { restorePro } from '@/services/entitlement';

/** Returns whether a restore is running, and the function that runs one and shows its outcome. */
export function useRestorePurchases(billing: Billing): [boolean, () => Promise<void>] {
  const dialog = useDialog();
  const [isRestoring, runWhileRestoring] = useBusyState();

  async function restorePurchases(): Promise<void> {
    if (await runWhileRestoring(() => restorePro(billing))) return showToast('Pro restored');
    await dialog.showMessage(
      'No subscription found',
      'This store account has no active Chalkbid Pro. Check that this device is signed in to the store account that bought it.',
    );
  }

  return [isRestoring, restorePurchases];
}
