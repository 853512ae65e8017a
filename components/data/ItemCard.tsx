import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Card, useCardStyles } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALE } from '@/styles/tokens';

/** Grows with the text size, so that a pill wraps under the title rather than cutting it short. */
const TITLE_WIDTH_PERCENT = 40 * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);

interface ItemCardProps {
  title: string;
  /** Pills or an amount, to the right of the title. */
  accessory?: ReactNode;
  /** A thumbnail, to the left of everything. */
  leading?: ReactNode;
  isSelected?: boolean;
  /** Without it the card is read-only. */
  onPress?: () => unknown;
  /** Usually InfoRows. */
  children?: ReactNode;
}

export function ItemCard({
  title,
  accessory,
  leading,
  isSelected,
  onPress,
  children,
}: ItemCardProps): ReactElement {
  const cardStyles = useCardStyles();
  const details = (
    <Column gap="xs" fill={leading !== undefined}>
      <Inline gap="xs" align="flex-start" wrap>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Inline gap="xs" wrap>
          {accessory}
        </Inline>
      </Inline>
      {children}
    </Column>
  );
  const content =
    leading === undefined ? (
      details
    ) : (
      <Inline gap="md">
        {leading}
        {details}
      </Inline>
    );
  if (!onPress) return <Card>{content}</Card>;
  return (
    <Touchable
      onPress={onPress}
      isSelected={isSelected}
      style={[cardStyles.card, isSelected && cardStyles.selected]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With flexShrink, Yoga ignores the flexBasis of a row's only flexible child and does not wrap.
  title: { flexGrow: 1, flexBasis: `${TITLE_WIDTH_PERCENT}%`, minWidth: 120 },
});
