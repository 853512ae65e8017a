import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { useCardStyles } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { getDeviceLocale } from '@/device/locale';
import { useKeptCopies } from '@/hooks/account/useKeptCopies';
import { space } from '@/styles/tokens';

export function KeptCopyList(): ReactElement[] {
  const cardStyles = useCardStyles();
  const { copies, openCopy, removeCopy } = useKeptCopies();
  return copies.map((copy) => (
    <View key={copy.id} style={[cardStyles.card, styles.row]}>
      <Touchable onPress={() => openCopy(copy)} style={styles.openButton}>
        <Inline gap="md">
          <Icon name="account-circle" />
          <Column fill>
            <AppText variant="strong" numberOfLines={2}>
              {copy.email}
            </AppText>
            <AppText variant="detail" tone="muted">
              Open the copy from {getDeviceLocale().formatDateTime(copy.keptAt)}
            </AppText>
          </Column>
        </Inline>
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={`Remove the copy of ${copy.email}`}
        tone="muted"
        onPress={() => removeCopy(copy)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
  },
  openButton: { flex: 1, paddingLeft: space.sm, paddingVertical: space.md },
});
