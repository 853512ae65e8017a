import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { formatUnitPrice } from '@/app/estimates/labels';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { useLineSuggestions } from '@/hooks/prices/usePriceItems';
import type { LineTemplate } from '@/rules/lineTemplate';
import { radius, space } from '@/styles/tokens';

interface LineSuggestionsProps {
  description: string;
  currency: string;
  onPick: (template: LineTemplate) => void;
}

/** One sideways row, so that the number fields stay above the keyboard. */
export function LineSuggestions({
  description,
  currency,
  onPick,
}: LineSuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const suggestions = useLineSuggestions(description);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((suggestion, index) => (
        <Touchable key={index} onPress={() => onPick(suggestion)} style={styles.suggestion}>
          <AppText variant="label" tone="accent" numberOfLines={1}>
            {suggestion.description}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {formatUnitPrice(suggestion.unitPrice, suggestion.unit, currency)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { gap: space.sm },
  suggestion: {
    maxWidth: 260,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
}));
