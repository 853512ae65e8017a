import type { ReactElement } from 'react';

import { EmptyList } from '@/components/ui/EmptyList';

export function NoMatchingJobs(): ReactElement {
  return (
    <EmptyList
      icon="search-off"
      title="No matching jobs"
      message="Try part of a title, customer name, phone number or address."
    />
  );
}
