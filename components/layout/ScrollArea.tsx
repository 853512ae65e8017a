import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollToFocusedInput } from '@/hooks/core/useScrollToFocusedInput';
import { contentColumn, space } from '@/styles/tokens';

/** A scrolling column with the standard gutter. It keeps the focused field above the keyboard. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const focusScrollProps = useScrollToFocusedInput((y) => scrollRef.current?.scrollTo({ y }));

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...focusScrollProps}
    >
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, padding: space.lg, gap: space.lg },
});
