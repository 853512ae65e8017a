import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/context/services';
import { useIsPro } from '@/hooks/pro/useIsPro';
import { FREE_LIMITS, type LimitName } from '@/rules/limits';

import { ProOffer } from './ProOffer';
import { UpgradeLayout } from './UpgradeLayout';

// A Map, because in a browser the `limit` param can be any text.
const LIMIT_MESSAGES = new Map<LimitName | undefined, string>([
  [
    'jobs',
    `The free plan holds ${FREE_LIMITS.jobs} open jobs. Archive a paid job, or go Pro for as many as you need.`,
  ],
  ['tools', `The free plan holds ${FREE_LIMITS.tools} tools. Go Pro to track all of yours.`],
  [
    'priceItems',
    `The free plan holds ${FREE_LIMITS.priceItems} price list items. Go Pro to keep all your prices.`,
  ],
  [
    'photos',
    `The free plan holds ${FREE_LIMITS.photos} photos per job or tool. Go Pro to add more.`,
  ],
]);

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>): ReactElement {
  const { billing } = useServices();
  const isPro = useIsPro();

  if (isPro) {
    return (
      <Screen title="Chalkbid Pro" onBack={navigation.goBack}>
        <ScrollArea>
          <EmptyState
            icon="workspace-premium"
            title="You have Chalkbid Pro"
            message="Jobs, tools, prices and photos are unlimited, and your PDFs carry only your name. To change or cancel your plan, open Subscriptions in your store account."
          >
            <AppButton label="Done" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  const layoutProps = {
    message:
      LIMIT_MESSAGES.get(route.params?.limit) ?? 'No limits, and only your name on your PDFs.',
    onBack: navigation.goBack,
  };
  if (billing) return <ProOffer billing={billing} {...layoutProps} />;
  return (
    <UpgradeLayout {...layoutProps}>
      <Banner message="There is no store in the browser, so Pro can't be bought or used here. Get it in the Chalkbid app on your phone or tablet." />
    </UpgradeLayout>
  );
}
