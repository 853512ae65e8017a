import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function ToolsScreen(): ReactElement {
  return (
    <Screen title="Tools">
      <EmptyState icon="handyman" title="No tools yet" message="Your tools will appear here." />
    </Screen>
  );
}
