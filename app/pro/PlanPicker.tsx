import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useCardStyles } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { BillingProduct } from '@/services/billing';
import { space } from '@/styles/tokens';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

interface PlanPickerProps {
  products: BillingProduct[];
  selectedId: string;
  onSelect: (productId: string) => void;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {products.map(({ id, period, displayPrice }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${PLAN_NAMES[period]}, ${displayPrice} a ${period}`}
            onPress={() => onSelect(id)}
            style={[cardStyles.card, isSelected && cardStyles.selected, styles.plan]}
          >
            <Inline justify="space-between">
              <AppText variant="label">{PLAN_NAMES[period]}</AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                size={20}
                tone={isSelected ? 'accent' : 'muted'}
              />
            </Inline>
            <AppText variant="section">{displayPrice}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  plan: { flexGrow: 1, minWidth: '40%', gap: space.xs },
});
