import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { contentColumn, space } from '@/styles/tokens';

/** A scrolling column with the standard gutter. It keeps the focused field above the keyboard. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    // iOS does not scroll to the focused input when the keyboard shrinks its scroll view.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minimumOffset = top + height + space.xxxl - viewport.current.height;
        if (minimumOffset > viewport.current.offset)
          scrollRef.current?.scrollTo({ y: minimumOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={100}
      onScroll={(event) => (viewport.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => (viewport.current.height = event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, padding: space.lg, gap: space.lg },
});
