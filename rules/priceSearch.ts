import type { PriceItem } from '@/models/priceItem';

import { convertToLineTemplate, type LineTemplate } from './lineTemplate';
import { createSearchMatcher, normalizeForSearch } from './search';

const MAX_SUGGESTIONS = 5;

const searchIndexes = new WeakMap<readonly PriceItem[], { item: PriceItem; text: string }[]>();

/** Returns the `items` whose names contain every word of `query`, ordered by name. */
export function searchPriceItems(items: readonly PriceItem[], query: string): PriceItem[] {
  let index = searchIndexes.get(items);
  if (!index) {
    index = items.map((item) => ({ item, text: normalizeForSearch(item.name) }));
    index.sort((a, b) => (a.text < b.text ? -1 : 1));
    searchIndexes.set(items, index);
  }
  const matchesQuery = createSearchMatcher(query);
  return index.filter(({ text }) => matchesQuery(text)).map(({ item }) => item);
}

export function moveRecentItemsFirst(
  items: readonly PriceItem[],
  recentLines: readonly LineTemplate[],
): PriceItem[] {
  const rankByName = new Map(recentLines.map((line, index) => [line.description, index]));
  const getRank = (item: PriceItem): number => rankByName.get(item.name) ?? recentLines.length;
  return [...items].sort((a, b) => getRank(a) - getRank(b));
}

/** Price items come first, and replace a recent line of the same name: their price is current. */
export function suggestLines(
  description: string,
  items: readonly PriceItem[],
  recentLines: readonly LineTemplate[],
): LineTemplate[] {
  if (description.trim() === '') return [];
  const matchingItems = moveRecentItemsFirst(
    searchPriceItems(items, description),
    recentLines,
  ).slice(0, MAX_SUGGESTIONS);

  const matchesDescription = createSearchMatcher(description);
  const matchingLines = recentLines.filter(
    (line) =>
      matchesDescription(normalizeForSearch(line.description)) &&
      !matchingItems.some((item) => item.name === line.description),
  );
  return [...matchingItems.map(convertToLineTemplate), ...matchingLines.slice(0, MAX_SUGGESTIONS)];
}
