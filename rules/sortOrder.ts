export interface Sortable {
  id: string;
  sort: number;
}

// The gap lets most moves rewrite one row, so they rarely conflict with another device's edits.
const SORT_GAP = 1024;

/** Ties go by id, so that every device shows the same order. */
export function compareSortOrder(a: Sortable, b: Sortable): number {
  return a.sort - b.sort || (a.id < b.id ? -1 : 1);
}

/** Gives `newItems` sort values that follow the ordered `siblings`. */
export function assignSortValues<Item>(
  siblings: readonly Sortable[],
  newItems: Item[],
): (Item & { sort: number })[] {
  const lastSort = siblings.at(-1)?.sort ?? 0;
  return newItems.map((item, index) => ({ ...item, sort: lastSort + (index + 1) * SORT_GAP }));
}

/** Returns the sort values to write so that `id` ends up at `index` among the ordered `siblings`. */
export function planMove(siblings: readonly Sortable[], id: string, index: number): Sortable[] {
  const others = siblings.filter((sibling) => sibling.id !== id);
  const nextSort = others[index]?.sort ?? (others.at(-1)?.sort ?? 0) + 2 * SORT_GAP;
  const previousSort = others[index - 1]?.sort ?? nextSort - 2 * SORT_GAP;
  if (nextSort - previousSort >= 2)
    return [{ id, sort: Math.floor((previousSort + nextSort) / 2) }];

  const reordered = [...others.slice(0, index), { id }, ...others.slice(index)];
  return assignSortValues([], reordered);
}
