import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { ValueRow } from '@/components/data/ValueRow';
import { getDeviceLocale } from '@/device/locale';
import { useEstimateField, type Editor } from '@/hooks/estimates/useEditor';
import { useLiveTotals } from '@/hooks/estimates/usePricing';

interface PinnedTotalProps {
  editor: Editor;
  onPress: () => void;
}

function LiveTotalRow({ editor }: { editor: Editor }): ReactElement {
  const { total } = useLiveTotals(editor);
  const currency = useEstimateField(editor.estimateId, 'currency');
  return (
    <ValueRow
      emphasis="total"
      label="Total"
      value={getDeviceLocale().formatMoney(total, currency)}
      testID="total"
    />
  );
}

export function PinnedTotal({ editor, onPress }: PinnedTotalProps): ReactElement {
  return (
    <Touchable
      accessibilityHint="Scrolls to the discount and tax"
      onPress={onPress}
      style={styles.row}
    >
      <LiveTotalRow editor={editor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
