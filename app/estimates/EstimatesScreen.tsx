import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function EstimatesScreen(): ReactElement {
  return (
    <Screen title="Estimates">
      <EmptyState
        icon="request-quote"
        title="No estimates yet"
        message="Your estimates will appear here."
      />
    </Screen>
  );
}
