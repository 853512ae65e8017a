import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatUnitPrice, LINE_TYPE_LABELS } from '@/app/estimates/labels';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { NumberField } from '@/components/form/NumberField';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { PriceItem } from '@/models/priceItem';
import { formatNumberText, parseNumberText } from '@/services/numberText';
import { space } from '@/styles/tokens';

interface PricePickerRowProps {
  item: PriceItem;
  currency: string;
  /** Undefined while the item is not selected. */
  quantityText: string | undefined;
  /** Null deselects the item. */
  onChange: (quantityText: string | null) => void;
}

export function PricePickerRow({
  item,
  currency,
  quantityText,
  onChange,
}: PricePickerRowProps): ReactElement {
  const isSelected = quantityText !== undefined;

  function stepQuantity(wholeUnits: number): void {
    const current = parseNumberText(quantityText ?? '', 'quantity');
    const quantity = (current.ok ? current.value : 0) + wholeUnits * 1000;
    onChange(quantity > 0 ? formatNumberText(quantity, 'quantity') : null);
  }

  return (
    <Inline wrap gap="xs" justify="flex-end">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : '1')}
        style={styles.toggle}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          tone={isSelected ? 'accent' : 'muted'}
        />
        <Column fill>
          <AppText numberOfLines={3}>{item.name}</AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {formatUnitPrice(item.defaultPrice, item.unit, currency)} ·{' '}
            {LINE_TYPE_LABELS[item.type]}
          </AppText>
        </Column>
      </Touchable>
      {isSelected && (
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={`One less ${item.name}`}
            onPress={() => stepQuantity(-1)}
          />
          <Column fill>
            <NumberField
              label={`Quantity of ${item.name}`}
              hideLabel
              kind="quantity"
              value={quantityText}
              onChange={onChange}
            />
          </Column>
          <IconButton icon="add" label={`One more ${item.name}`} onPress={() => stepQuantity(1)} />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexBasis: 170,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  stepper: { width: 160, flexDirection: 'row', alignItems: 'center' },
});
