import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { useDialog } from '@/context/dialog';
import { useBusyState } from '@/hooks/core/useBusyState';
import { useProducts } from '@/hooks/pro/useProducts';
import { useRestorePurchases } from '@/hooks/pro/useRestorePurchases';
import type { Billing } from '@/services/billing';
import { purchasePro } from '@/services/entitlement';

import { PlanPicker } from './PlanPicker';
import { UpgradeLayout, type UpgradeLayoutProps } from './UpgradeLayout';

interface ProOfferProps extends Pick<UpgradeLayoutProps, 'message' | 'onBack'> {
  billing: Billing;
}

/** The upgrade screen of a free user on a device that has a store. */
export function ProOffer({ billing, ...layoutProps }: ProOfferProps): ReactElement {
  const dialog = useDialog();
  const [status, retryLoad] = useProducts(billing);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPurchasing, runWhilePurchasing] = useBusyState();
  const [isRestoring, restorePurchases] = useRestorePurchases(billing);
  const products = status.phase === 'ready' ? status.products : [];
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  async function purchaseProduct(productId: string): Promise<void> {
    const outcome = await runWhilePurchasing(() => purchasePro(billing, productId));
    if (outcome !== 'pending') return;
    await dialog.showMessage(
      'Waiting for the store',
      'Pro will switch on once the store has confirmed your payment.',
    );
  }

  return (
    <UpgradeLayout
      {...layoutProps}
      footer={
        <>
          {product && (
            <AppButton
              label="Subscribe"
              isBusy={isPurchasing}
              onPress={() => purchaseProduct(product.id)}
            />
          )}
          <AppButton
            label="Restore purchases"
            variant="link"
            isBusy={isRestoring}
            onPress={restorePurchases}
          />
        </>
      }
    >
      {status.phase === 'loading' && <LoadingState />}
      {status.phase === 'failed' && (
        <Banner kind="warning" message={status.message}>
          <AppButton label="Try again" onPress={retryLoad} />
        </Banner>
      )}
      {product && (
        <Column gap="sm">
          <PlanPicker products={products} selectedId={product.id} onSelect={setSelectedId} />
          <AppText variant="detail" tone="muted" align="center">
            Renews at {product.displayPrice} a {product.period} until you cancel in the store.
          </AppText>
        </Column>
      )}
    </UpgradeLayout>
  );
}
