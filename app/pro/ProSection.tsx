import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/data/MenuRow';
import { Section } from '@/components/layout/Section';
import { StatusPill } from '@/components/ui/StatusPill';
import { useServices } from '@/context/services';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { useRestorePurchases } from '@/hooks/pro/useRestorePurchases';
import type { Billing } from '@/services/billing';

function RestoreRow({ billing }: { billing: Billing }): ReactElement {
  const [isRestoring, restorePurchases] = useRestorePurchases(billing);
  return (
    <MenuRow
      icon="restore"
      label="Restore purchases"
      detail={isRestoring ? 'Asking the store…' : undefined}
      onPress={restorePurchases}
    />
  );
}

/** The Pro status and its actions, for Settings. */
export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useServices();
  const isPro = useIsPro();
  return (
    <Section
      title="Plan"
      accessory={<StatusPill label={isPro ? 'Pro' : 'Free'} color={isPro ? 'green' : 'grey'} />}
    >
      <MenuRow
        icon="workspace-premium"
        label={isPro ? 'Chalkbid Pro' : 'Upgrade to Pro'}
        detail="Unlimited jobs, tools, prices and photos"
        onPress={() => navigation.navigate('Upgrade')}
      />
      {billing && <RestoreRow billing={billing} />}
    </Section>
  );
}
