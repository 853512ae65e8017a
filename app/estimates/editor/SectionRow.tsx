import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import type { EstimateSection } from '@/models/estimateSection';
import { space } from '@/styles/tokens';

interface SectionRowProps {
  section: EstimateSection;
  subtotalText: string;
  onAddLine: (section: EstimateSection) => unknown;
  onShowMenu: (section: EstimateSection) => unknown;
}

export const SectionRow = memo(function SectionRow({
  section,
  subtotalText,
  onAddLine,
  onShowMenu,
}: SectionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Column fill>
        <AppText variant="cardTitle" role="heading" numberOfLines={2}>
          {section.title}
        </AppText>
        <AppText variant="label" tone="accent" testID="section-subtotal">
          {subtotalText}
        </AppText>
      </Column>
      <IconButton
        icon="add"
        label={`Add a line to ${section.title}`}
        onPress={() => onAddLine(section)}
      />
      <IconButton
        icon="more-vert"
        tone="muted"
        label={`Actions for ${section.title}`}
        onPress={() => onShowMenu(section)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
});
