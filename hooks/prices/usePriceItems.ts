import { useMemo } from 'react';

import { useRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { PriceItem } from '@/models/priceItem';
import type { LineTemplate } from '@/rules/lineTemplate';
import { moveRecentItemsFirst, searchPriceItems, suggestLines } from '@/rules/priceSearch';
import { RECENT_LINES } from '@/services/entities/recentLines';
import { selectLocalValue } from '@/store/selectors';

function useRecentLines(): LineTemplate[] {
  return useStoreSelector((state) => selectLocalValue(state, RECENT_LINES));
}

/** The items that match `query`, by name. */
export function usePriceItems(query: string): PriceItem[] {
  const items = useRows('priceItems');
  return useMemo(() => searchPriceItems(items, query), [items, query]);
}

export function usePriceItemsByRecency(query: string): PriceItem[] {
  const items = usePriceItems(query);
  const recentLines = useRecentLines();
  return useMemo(() => moveRecentItemsFirst(items, recentLines), [items, recentLines]);
}

export function useLineSuggestions(description: string): LineTemplate[] {
  const items = useRows('priceItems');
  const recentLines = useRecentLines();
  return useMemo(
    () => suggestLines(description, items, recentLines),
    [description, items, recentLines],
  );
}
