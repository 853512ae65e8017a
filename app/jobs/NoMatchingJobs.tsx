import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchingJobs(): ReactElement {
  return (
    <EmptyState
      icon="search-off"
      title="No matching jobs"
      message="Try part of a title, customer name, phone number or address."
    />
  );
}
