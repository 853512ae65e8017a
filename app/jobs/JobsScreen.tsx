import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

export function JobsScreen(): ReactElement {
  return (
    <Screen title="Jobs">
      <EmptyState icon="work-outline" title="No jobs yet" message="Your jobs will appear here." />
    </Screen>
  );
}
