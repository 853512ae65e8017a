import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function CostsScreen(): ReactElement {
  return (
    <Screen title="Costs">
      <EmptyState icon="bar-chart" title="No costs yet" message="Your costs will appear here." />
    </Screen>
  );
}
