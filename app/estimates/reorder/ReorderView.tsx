import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { createLazyAnimated } from '@/components/animated/createLazyAnimated';
import { AppButton } from '@/components/buttons/AppButton';
import { FixedRowList, type ReorderableListProps } from '@/components/data/FixedRowList';
import { FieldRow } from '@/components/form/FieldRow';
import { Screen } from '@/components/layout/Screen';
import { useReorder } from '@/hooks/estimates/useReorder';
import type { LineGroup } from '@/rules/lineGroups';
import { createOutline } from '@/rules/outline';
import type { EstimateTarget } from '@/services/entities/estimate';
import { contentColumn } from '@/styles/tokens';

import { ReorderRow, ROW_HEIGHT } from './ReorderRow';

/** How many rows are visible at first above the one that the user came to move. */
const CONTEXT_ROW_COUNT = 5;

const DraggableList = createLazyAnimated<ReorderableListProps>(
  (components) => components.DraggableList,
  FixedRowList,
);

interface ReorderViewProps {
  target: EstimateTarget;
  groups: LineGroup[];
  initialItemId: string | undefined;
  onClose: () => void;
}

/** The buttons act on the selected row and stay in place, so that they can be tapped repeatedly. */
export function ReorderView({
  target,
  groups,
  initialItemId,
  onClose,
}: ReorderViewProps): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const outline = useMemo(() => createOutline(groups), [groups]);
  const { moveLineTo, moveOneStep } = useReorder(target, outline);
  const [selectedId, setSelectedId] = useState(initialItemId);
  const selectedIndex = outline.findIndex((item) => item.id === selectedId);
  const [initialScrollIndex] = useState(Math.max(selectedIndex - CONTEXT_ROW_COUNT, 0));

  useEffect(() => {
    if (selectedIndex >= 0)
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  const renderRow = useCallback<ReorderableListProps['renderRow']>(
    (index, dragHandle) => {
      const item = outline[index];
      if (!item) return null;
      return (
        <ReorderRow
          item={item}
          isSelected={item.id === selectedId}
          onSelect={setSelectedId}
          dragHandle={dragHandle}
        />
      );
    },
    [outline, selectedId],
  );

  const dropLine = useCallback<ReorderableListProps['onMove']>(
    async (fromIndex, toIndex) => {
      await moveLineTo(fromIndex, toIndex);
      setSelectedId(outline[fromIndex]?.id);
    },
    [moveLineTo, outline],
  );

  const footer = (
    <>
      <FieldRow>
        <AppButton
          variant="tinted"
          label="Move up"
          onPress={() => moveOneStep(selectedIndex, -1)}
        />
        <AppButton
          variant="tinted"
          label="Move down"
          onPress={() => moveOneStep(selectedIndex, 1)}
        />
      </FieldRow>
      <AppButton label="Done" onPress={onClose} />
    </>
  );

  return (
    <Screen title="Reorder lines" onBack={onClose} footer={footer}>
      <View style={styles.container}>
        <DraggableList
          listRef={listRef}
          rowIds={outline.map((item) => item.id)}
          rowHeight={ROW_HEIGHT}
          initialScrollIndex={initialScrollIndex}
          renderRow={renderRow}
          onMove={dropLine}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ container: { ...contentColumn, flex: 1 } });
