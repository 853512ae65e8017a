import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { OutlineItem } from '@/rules/outline';

/** About the height of everything under the lines, plus the last line. */
const TAIL_HEIGHT = 620;
const FOLLOW_DURATION_MS = 600;

export interface EditorScroll {
  listRef: RefObject<FlatList<OutlineItem> | null>;
  /** Shows the last line, the add buttons and the totals. */
  scrollToTotals: () => void;
  /** For the list's `onContentSizeChange`. */
  followContentSize: (width: number, height: number) => void;
}

export function useEditorScroll(outline: OutlineItem[]): EditorScroll {
  const listRef = useRef<FlatList<OutlineItem>>(null);
  const contentHeight = useRef(0);
  const followUntil = useRef(0);
  const previousOutline = useRef(outline);

  const scrollToTotals = useCallback(() => {
    followUntil.current = Date.now() + FOLLOW_DURATION_MS;
    const offset = Math.max(contentHeight.current - TAIL_HEIGHT, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, []);

  // A virtualized list grows as it nears its end, so the scroll repeats until the size settles.
  const followContentSize = useCallback(
    (_width: number, height: number) => {
      contentHeight.current = height;
      if (Date.now() < followUntil.current) scrollToTotals();
    },
    [scrollToTotals],
  );

  useEffect(() => {
    const lastId = outline.at(-1)?.id;
    const wasAppended = lastId && !previousOutline.current.some((item) => item.id === lastId);
    if (wasAppended) scrollToTotals();
    previousOutline.current = outline;
  }, [outline, scrollToTotals]);

  return { listRef, scrollToTotals, followContentSize };
}
