import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Inline } from '@/components/layout/Inline';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { AppText } from './AppText';

/** The selected chip scrolls to this distance from the left, which leaves both neighbors in view. */
const SELECTED_CHIP_INSET = 128;

interface FilterChipsProps<Value extends string> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Makes the chips fill and wrap in rows instead of scrolling, so that all stay visible. */
  minChipWidth?: number;
}

/** A row that scrolls sideways, out to the edges of a container with the standard gutter. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  minChipWidth,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  useEffect(() => {
    const chipOffset = chipOffsets.current.get(value);
    if (chipOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET) });
  }, [value]);

  const wraps = minChipWidth !== undefined;
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        aria-label={[option.label, option.count].join(' ').trim()}
        isSelected={isSelected}
        onPress={() => onChange(option.value)}
        onLayout={(event) => chipOffsets.current.set(option.value, event.nativeEvent.layout.x)}
        style={[
          styles.chip,
          wraps && [styles.wrappingChip, { minWidth: minChipWidth }],
          isSelected && styles.selectedChip,
        ]}
      >
        <AppText variant="label" tone={isSelected ? 'onFill' : 'text'}>
          {option.label}
        </AppText>
        {option.count !== undefined && (
          <AppText variant="detail" tone={isSelected ? 'onFill' : 'muted'}>
            {option.count}
          </AppText>
        )}
      </Touchable>
    );
  });

  if (wraps) return <Inline wrap>{chips}</Inline>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  wrappingChip: { flexGrow: 1, paddingHorizontal: space.sm },
  selectedChip: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
}));
