import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LINE_TYPE_LABELS } from '@/app/estimates/labels';
import { IconButton } from '@/components/buttons/IconButton';
import { TextButton } from '@/components/buttons/TextButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { createStylesHook } from '@/context/theme';
import { getDeviceLocale } from '@/device/locale';
import type { LineActions } from '@/hooks/estimates/useLineActions';
import type { EstimateLine } from '@/models/estimateLine';
import { calculateLineTotal } from '@/rules/money';
import { radius, space } from '@/styles/tokens';

interface LineRowProps {
  line: EstimateLine;
  currency: string;
  actions: LineActions;
  onEdit: (line: EstimateLine) => unknown;
}

function describeLine(line: EstimateLine, currency: string): string {
  const { formatMoney, formatPercent, formatQuantity } = getDeviceLocale();
  const quantity = `${formatQuantity(line.qty)} ${line.unit}`.trim();
  const ownTax = line.taxPct === null ? [] : [`Tax ${formatPercent(line.taxPct)}`];
  return [
    LINE_TYPE_LABELS[line.type],
    `${quantity} × ${formatMoney(line.unitPrice, currency)}`,
    ...ownTax,
  ].join(' · ');
}

export const LineRow = memo(function LineRow({
  line,
  currency,
  actions,
  onEdit,
}: LineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.mainRow}>
        <Touchable onPress={() => onEdit(line)} style={styles.content} testID="estimate-line">
          <View style={styles.titleRow}>
            <AppText numberOfLines={3} style={styles.description}>
              {line.description}
            </AppText>
            <AppText variant="strong" tone={line.optional ? 'muted' : 'text'}>
              {getDeviceLocale().formatMoney(calculateLineTotal(line), currency)}
            </AppText>
          </View>
          <AppText variant="detail" tone="muted">
            {describeLine(line, currency)}
          </AppText>
        </Touchable>
        <IconButton
          icon="more-vert"
          tone="muted"
          label={`Actions for ${line.description}`}
          onPress={() => actions.showLineMenu(line)}
        />
      </View>
      {line.optional && (
        <View style={styles.optionalRow}>
          <StatusPill label="Optional" color="grey" />
          <TextButton
            icon="add"
            label="Include in total"
            onPress={() => actions.toggleOptional(line)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  card: {
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  mainRow: { flexDirection: 'row' },
  content: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  description: { flexGrow: 1, flexBasis: '60%' },
  optionalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
