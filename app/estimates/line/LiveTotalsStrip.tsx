import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import { useLiveTotals } from '@/hooks/estimates/usePricing';

const FIGURE_LABELS = [
  ['subtotal', 'Subtotal'],
  ['discount', 'Discount'],
  ['tax', 'Tax'],
  ['total', 'Total'],
] as const;

/** The estimate's figures in one row, which fits above the keyboard. */
export const LiveTotalsStrip = memo(function LiveTotalsStrip({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const totals = useLiveTotals(editor);
  const currency = useEstimateField(editor.estimateId, 'currency');
  return (
    <Inline wrap>
      {FIGURE_LABELS.map(([figure, label]) => {
        const isTotal = figure === 'total';
        const align = isTotal ? 'right' : undefined;
        return (
          <View key={figure} accessible style={styles.figure}>
            <AppText variant="pill" tone="muted" align={align} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
            <AppText
              variant={isTotal ? 'strong' : 'detail'}
              tone={isTotal ? 'accent' : 'text'}
              align={align}
              maxFontSizeMultiplier={1.3}
              testID={`line-form-${figure}`}
            >
              {getDeviceLocale().formatMoney(totals[figure], currency)}
            </AppText>
          </View>
        );
      })}
    </Inline>
  );
});

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
