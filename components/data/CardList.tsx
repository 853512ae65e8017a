import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_SIZE } from '@/components/buttons/AddButton';
import { usePullToSync } from '@/hooks/account/usePullToSync';
import { useScrollToFocusedInput } from '@/hooks/core/useScrollToFocusedInput';
import { contentColumn, space } from '@/styles/tokens';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list: search, filters, a summary. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualized list, so that its cost does not depend on the number of `items`. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
}: CardListProps<Item>): ReactElement {
  const refreshProps = usePullToSync();
  const listRef = useRef<FlatList<Item>>(null);
  const focusScrollProps = useScrollToFocusedInput((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  return (
    <FlatList
      ref={listRef}
      {...refreshProps}
      {...focusScrollProps}
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    padding: space.lg,
    paddingBottom: ADD_BUTTON_SIZE + space.xxl,
  },
  header: { gap: space.md, marginBottom: space.md },
  item: { paddingBottom: space.sm },
});
