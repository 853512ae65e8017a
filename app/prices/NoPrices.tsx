import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoPricesProps {
  query: string;
  /** The button that leads to adding the first item. */
  children: ReactNode;
}

export function NoPrices({ query, children }: NoPricesProps): ReactElement {
  if (query !== '')
    return (
      <EmptyState icon="search-off" title="No prices match" message="Try fewer or shorter words." />
    );
  return (
    <EmptyState
      icon="sell"
      title="No prices yet"
      message="Save the work and materials you price often, and add them to an estimate with one tap."
    >
      {children}
    </EmptyState>
  );
}
