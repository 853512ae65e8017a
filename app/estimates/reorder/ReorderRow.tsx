import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import type { Reorder } from '@/hooks/estimates/useReorder';
import { space } from '@/styles/tokens';

export const ROW_HEIGHT = 56;

const STEPS = [
  { direction: -1, icon: 'arrow-upward', word: 'up' },
  { direction: 1, icon: 'arrow-downward', word: 'down' },
] as const;

interface ReorderRowProps {
  reorder: Reorder;
  index: number;
  dragHandle: ReactNode;
}

export function ReorderRow({ reorder, index, dragHandle }: ReorderRowProps): ReactElement | null {
  const styles = useStyles();
  const item = reorder.outline[index];
  if (!item) return null;
  const isLine = item.kind === 'line';
  const title = isLine ? item.line.description : item.section.title;

  return (
    <View style={[styles.row, !isLine && styles.sectionRow]}>
      <AppText
        variant={isLine ? 'body' : 'strong'}
        numberOfLines={1}
        maxFontSizeMultiplier={2}
        fill
        testID="reorder-title"
      >
        {title}
      </AppText>
      {STEPS.map(({ direction, icon, word }) => {
        const stepAction = reorder.getStepAction(item, index, direction);
        return (
          <IconButton
            key={word}
            icon={icon}
            label={`Move ${title} ${word}`}
            disabled={!stepAction}
            onPress={() => stepAction?.()}
          />
        );
      })}
      {isLine && dragHandle}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  sectionRow: { backgroundColor: palette.tint },
}));
