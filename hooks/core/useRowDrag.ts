import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const EDGE_SIZE = 56;
const AUTO_SCROLL_STEP = 12;
const FRAME_MS = 16;

export interface DragHandlers {
  startDrag: (index: number) => void;
  moveDrag: (translationY: number) => void;
  /** Returns the index that the row was dropped at. */
  endDrag: () => number;
}

interface RowDrag<Item> {
  /** Null unless a row is being dragged. */
  indexes: { from: number; to: number } | null;
  handlers: DragHandlers;
  listProps: Pick<FlatListProps<Item>, 'onScroll' | 'onLayout'>;
}

/**
 * Tracks a drag in a list of `rowCount` rows of `rowHeight`, and scrolls near the edges.
 * `onRowTopChange` receives the dragged row's distance from the top of the list's viewport.
 */
export function useRowDrag<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  rowCount: number,
  rowHeight: number,
  onRowTopChange: (top: number) => void,
): RowDrag<Item> {
  const geometry = useRef({ scrollOffset: 0, viewportHeight: 0, startTop: 0, rowTop: 0 });
  const [fromIndex, setFromIndex] = useState<number | null>(null);
  const [toIndex, setToIndex] = useState(0);

  const findDropIndex = useCallback(() => {
    const { rowTop, scrollOffset } = geometry.current;
    return Math.max(0, Math.min(rowCount - 1, Math.round((rowTop + scrollOffset) / rowHeight)));
  }, [rowCount, rowHeight]);

  useEffect(() => {
    if (fromIndex === null) return;
    const timer = setInterval(() => {
      const { rowTop, startTop, scrollOffset, viewportHeight } = geometry.current;
      const isAtTop = rowTop < Math.min(EDGE_SIZE, startTop);
      const isAtBottom = rowTop > Math.max(viewportHeight - rowHeight - EDGE_SIZE, startTop);
      if (isAtTop || isAtBottom) {
        const offset = scrollOffset + (isAtTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP);
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
      setToIndex(findDropIndex());
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [fromIndex, listRef, rowHeight, findDropIndex]);

  const handlers = useMemo<DragHandlers>(() => {
    function moveDrag(translationY: number): void {
      geometry.current.rowTop = geometry.current.startTop + translationY;
      onRowTopChange(geometry.current.rowTop);
    }
    return {
      startDrag(index) {
        geometry.current.startTop = index * rowHeight - geometry.current.scrollOffset;
        moveDrag(0);
        setFromIndex(index);
        setToIndex(index);
      },
      moveDrag,
      endDrag() {
        setFromIndex(null);
        return findDropIndex();
      },
    };
  }, [findDropIndex, onRowTopChange, rowHeight]);

  return {
    indexes: fromIndex === null ? null : { from: fromIndex, to: toIndex },
    handlers,
    listProps: {
      onScroll: (event) => (geometry.current.scrollOffset = event.nativeEvent.contentOffset.y),
      onLayout: (event) => (geometry.current.viewportHeight = event.nativeEvent.layout.height),
    },
  };
}
