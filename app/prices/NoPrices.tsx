import type { ReactElement, ReactNode } from 'react';

import { EmptyList } from '@/components/ui/EmptyList';

interface NoPricesProps {
  query: string;
  /** The button that leads to adding the first item. */
  children: ReactNode;
}

export function NoPrices({ query, children }: NoPricesProps): ReactElement {
  if (query !== '')
    return (
      <EmptyList icon="search-off" title="No prices match" message="Try fewer or shorter words." />
    );
  return (
    <EmptyList
      icon="sell"
      title="No prices yet"
      message="Save the work and materials you price often, and add them to an estimate with one tap."
    >
      {children}
    </EmptyList>
  );
}
