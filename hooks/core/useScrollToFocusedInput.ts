import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/styles/tokens';

export type FocusScrollProps = Pick<ScrollViewProps, 'innerViewRef' | 'onScroll' | 'onLayout'>;

/**
 * iOS does not scroll to the focused input when the keyboard shrinks its scroll view.
 * Pass the result to the ScrollView or FlatList that `scrollToOffset` scrolls.
 */
export function useScrollToFocusedInput(
  scrollToOffset: (offset: number) => void,
): FocusScrollProps {
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useEffectEvent(() => {
    if (!contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    // The callback is not called for an input outside this scroll view.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + space.xxxl - viewport.current.height;
      if (minimumOffset > viewport.current.offset) scrollToOffset(minimumOffset);
    });
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, []);

  return {
    innerViewRef: contentRef as RefObject<View>,
    onScroll: (event) => (viewport.current.offset = event.nativeEvent.contentOffset.y),
    onLayout: (event) => (viewport.current.height = event.nativeEvent.layout.height),
  };
}
