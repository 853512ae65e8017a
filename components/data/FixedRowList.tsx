import type { ComponentProps, ReactElement, ReactNode, RefObject } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

export interface ReorderableListProps {
  listRef: RefObject<FlatList<string> | null>;
  rowIds: string[];
  rowHeight: number;
  initialScrollIndex: number;
  /** `dragHandle` is null where dragging is unavailable. */
  renderRow: (index: number, dragHandle: ReactNode) => ReactElement | null;
  onMove: (fromIndex: number, toIndex: number) => Promise<void>;
}

interface FixedRowListProps extends ReorderableListProps {
  listProps?: Partial<ComponentProps<typeof FlatList<string>>>;
}

/** Rows of one height. DraggableList adds dragging to it. */
export function FixedRowList({
  listRef,
  rowIds,
  rowHeight,
  initialScrollIndex,
  renderRow,
  listProps,
}: FixedRowListProps): ReactElement {
  // FlatList renders the rows before initialScrollIndex only after a scroll event, which a list
  // that fits its viewport never sends.
  const isScrollable = rowIds.length * rowHeight > useWindowDimensions().height;
  return (
    <FlatList
      ref={listRef}
      data={rowIds}
      keyExtractor={(id) => id}
      renderItem={({ index }) => renderRow(index, null)}
      getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={isScrollable ? initialScrollIndex : 0}
      initialNumToRender={16}
      scrollEventThrottle={16}
      removeClippedSubviews={false}
      {...listProps}
    />
  );
}
