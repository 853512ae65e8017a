import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { FixedRowList, type ReorderableListProps } from '@/components/data/FixedRowList';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import { useRowDrag, type DragHandlers } from '@/hooks/core/useRowDrag';
import { CONTROL_HEIGHT } from '@/styles/tokens';

interface DraggableRowProps extends Pick<ReorderableListProps, 'renderRow' | 'onMove'> {
  index: number;
  drag: DragHandlers;
}

const DraggableRow = memo(function DraggableRow({
  index,
  drag,
  renderRow,
  onMove,
}: DraggableRowProps): ReactElement | null {
  const styles = useStyles();
  const reportError = useErrorReporter();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${index}`)
        .runOnJS(true)
        // Below the scroll view's own threshold, so that the handle wins the touch.
        .minDistance(2)
        .onStart(() => drag.startDrag(index))
        .onUpdate((event) => drag.moveDrag(event.translationY))
        .onEnd((_event, isCompleted) => {
          const dropIndex = drag.endDrag();
          if (isCompleted && dropIndex !== index) onMove(index, dropIndex).catch(reportError);
        }),
    [drag, index, onMove, reportError],
  );

  return renderRow(
    index,
    <GestureDetector gesture={gesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="drag-indicator" tone="muted" />
      </View>
    </GestureDetector>,
  );
});

/** While a row is dragged, a copy follows the finger and a marker shows where it will land. */
export function DraggableList(props: ReorderableListProps): ReactElement {
  const { listRef, rowIds, rowHeight, renderRow, onMove } = props;
  const styles = useStyles();
  const floatingTop = useSharedValue(0);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: floatingTop.get() }],
  }));
  const setFloatingTop = useCallback((top: number) => floatingTop.set(top), [floatingTop]);
  const { indexes, handlers, listProps } = useRowDrag<string>(
    listRef,
    rowIds.length,
    rowHeight,
    setFloatingTop,
  );
  const rowProps = { drag: handlers, renderRow, onMove };

  return (
    <GestureHandlerRootView style={styles.container}>
      <FixedRowList
        {...props}
        listProps={listProps}
        renderRow={(index) => (
          // If flattened, this view would reparent the handle when it is dimmed, ending the touch.
          <View collapsable={false} style={indexes?.from === index && styles.placeholder}>
            <DraggableRow index={index} {...rowProps} />
            {indexes?.to === index && (
              <View
                style={[styles.dropMarker, indexes.from < index ? styles.below : styles.above]}
              />
            )}
          </View>
        )}
      />
      {indexes && (
        <Animated.View aria-hidden style={[styles.floatingRow, floatingStyle]}>
          <DraggableRow index={indexes.from} {...rowProps} />
        </Animated.View>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, overflow: 'hidden' },
  handle: {
    width: CONTROL_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  placeholder: { opacity: 0.3 },
  floatingRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0.85,
    boxShadow: palette.shadow,
    pointerEvents: 'none',
  },
  dropMarker: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    backgroundColor: palette.accent,
  },
  above: { top: 0 },
  below: { bottom: 0 },
}));
