import { Fragment, useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 25;

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** The label of the button that shows the next page. */
  moreLabel: string;
}

/** A list inside a ScrollArea. It starts short, so that the sections below stay within reach. */
export function PagedList<Item extends { id: string }>({
  items,
  renderItem,
  moreLabel,
}: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      {items.slice(0, visibleCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <AppButton
          label={moreLabel}
          variant="link"
          icon="expand-more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
