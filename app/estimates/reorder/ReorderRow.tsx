import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import type { OutlineItem } from '@/rules/outline';
import { space } from '@/styles/tokens';

export const ROW_HEIGHT = 56;

interface ReorderRowProps {
  item: OutlineItem;
  isSelected: boolean;
  onSelect: (itemId: string) => void;
  dragHandle: ReactNode;
}

export function ReorderRow({
  item,
  isSelected,
  onSelect,
  dragHandle,
}: ReorderRowProps): ReactElement {
  const styles = useStyles();
  const isLine = item.kind === 'line';
  return (
    <View style={[styles.row, !isLine && styles.sectionRow]}>
      <Touchable isSelected={isSelected} onPress={() => onSelect(item.id)} style={styles.selector}>
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          tone={isSelected ? 'accent' : 'muted'}
        />
        <AppText
          variant={isLine ? 'body' : 'strong'}
          numberOfLines={1}
          maxFontSizeMultiplier={2}
          fill
          testID="reorder-title"
        >
          {isLine ? item.line.description : item.section.title}
        </AppText>
      </Touchable>
      {isLine && dragHandle}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    height: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  sectionRow: { paddingRight: space.lg, backgroundColor: palette.tint },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
  },
}));
