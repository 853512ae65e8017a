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
}

/** Scrolls to the totals on request, and keeps the add buttons in reach as lines are appended. */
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
    const lastId = outline.at(-1)?.id;
    const wasAppended = lastId && !previousOutline.current.some((item) => item.id === lastId);
    if (wasAppended) scrollToTarget('addButtons');
    previousOutline.current = outline;
  }, [outline, scrollToTarget]);

  return { listRef, scrollToTotals: () => scrollToTarget('totals'), reportHeight };
}
