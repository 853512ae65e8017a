import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLazyAnimated } from '@/components/animated/createLazyAnimated';
import { FixedRowList, type ReorderableListProps } from '@/components/data/FixedRowList';
import { useReorder } from '@/hooks/estimates/useReorder';
import type { LineGroup } from '@/rules/lineGroups';
import type { EstimateTarget } from '@/services/entities/estimate';
import { contentColumn } from '@/styles/tokens';

import { ReorderRow, ROW_HEIGHT } from './ReorderRow';

/** How many rows stay visible above the one that the user came to move. */
const CONTEXT_ROW_COUNT = 5;

const DraggableList = createLazyAnimated<ReorderableListProps>(
  (components) => components.DraggableList,
  FixedRowList,
);

interface ReorderListProps {
  target: EstimateTarget;
  groups: LineGroup[];
  initialItemId: string | undefined;
}

export function ReorderList({
  target,
  groups,
  initialItemId = '',
}: ReorderListProps): ReactElement {
  const reorder = useReorder(target, groups);
  const rowIds = reorder.outline.map((item) => item.id);
  const renderRow = useCallback<ReorderableListProps['renderRow']>(
    (index, dragHandle) => <ReorderRow reorder={reorder} index={index} dragHandle={dragHandle} />,
    [reorder],
  );

  return (
    <View style={styles.container}>
      <DraggableList
        rowIds={rowIds}
        rowHeight={ROW_HEIGHT}
        initialScrollIndex={Math.max(rowIds.indexOf(initialItemId) - CONTEXT_ROW_COUNT, 0)}
        renderRow={renderRow}
        onMove={reorder.moveLineTo}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { ...contentColumn, flex: 1 } });
