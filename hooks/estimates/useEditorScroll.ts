import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { OutlineItem } from '@/rules/outline';

/** How much stays in view beyond the end of the lines: the add buttons, or the last line. */
const MARGIN = 100;
const FOLLOW_DURATION_MS = 600;

/** `footer` is everything under the lines. */
type Heights = Record<'viewport' | 'content' | 'footer', number>;
type ScrollTarget = 'addButtons' | 'totals';

export interface EditorScroll {
  listRef: RefObject<FlatList<OutlineItem> | null>;
  scrollToTotals: () => void;
  reportHeight: (part: keyof Heights, height: number) => void;
  /** For a row that the list has not measured yet. */
  scrollToEstimatedIndex: (info: { index: number; averageItemLength: number }) => void;
}

/** Scrolls to the totals on request, and to each line as it is added. */
export function useEditorScroll(outline: OutlineItem[]): EditorScroll {
  const listRef = useRef<FlatList<OutlineItem>>(null);
  const heights = useRef<Heights>({ viewport: 0, content: 0, footer: 0 });
  const request = useRef<{ target: ScrollTarget; expiresAt: number } | null>(null);
  const previousOutline = useRef(outline);

  const scrollToTarget = useCallback((target: ScrollTarget) => {
    request.current = { target, expiresAt: Date.now() + FOLLOW_DURATION_MS };
    const { viewport, content, footer } = heights.current;
    const linesEnd = content - footer;
    const offset = target === 'totals' ? linesEnd - MARGIN : linesEnd + MARGIN - viewport;
    listRef.current?.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  }, []);

  // A virtualized list grows as it nears its end, so the scroll repeats until the size settles.
  function reportHeight(part: keyof Heights, height: number): void {
    heights.current[part] = height;
    if (request.current && Date.now() < request.current.expiresAt)
      scrollToTarget(request.current.target);
  }

  useEffect(() => {
    const previousIds = new Set(previousOutline.current.map((item) => item.id));
    const index = outline.findLastIndex((item) => !previousIds.has(item.id));
    if (index >= 0 && index === outline.length - 1) scrollToTarget('addButtons');
    else if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    previousOutline.current = outline;
  }, [outline, scrollToTarget]);

  return {
    listRef,
    scrollToTotals: () => scrollToTarget('totals'),
    reportHeight,
    scrollToEstimatedIndex({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength - MARGIN });
    },
  };
}
