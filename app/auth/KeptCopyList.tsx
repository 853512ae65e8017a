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
import { useAmbiguousCopyContents, useKeptCopies } from '@/hooks/account/useKeptCopies';
import { useMoveToGuest } from '@/hooks/account/useMoveToGuest';
import { useMenu } from '@/hooks/core/useMenu';
import type { KeptCopy } from '@/store/sessionState';
import { space } from '@/styles/tokens';

function KeptCopyCard({ copy }: { copy: KeptCopy }): ReactElement {
  const cardStyles = useCardStyles();
  const showMenu = useMenu();
  const moveToGuest = useMoveToGuest();
  const { openCopy, removeCopy } = useKeptCopies();
  const contents = useAmbiguousCopyContents(copy);
  const name = contents === null ? copy.email : `${copy.email} (${contents})`;

  function showOptions(): Promise<void> {
    return showMenu(name, [
      { label: 'Move to guest work', onPress: () => moveToGuest(copy) },
      { label: 'Remove copy', destructive: true, onPress: () => removeCopy(copy) },
    ]);
  }

  return (
    <View style={[cardStyles.card, styles.row]}>
      <Touchable onPress={() => openCopy(copy)} style={styles.openButton}>
        <Inline gap="md">
          <Icon name="account-circle" />
          <Column fill>
            <AppText variant="strong" numberOfLines={2}>
              {copy.email}
            </AppText>
            {contents !== null && <AppText variant="detail">{contents}</AppText>}
            <AppText variant="detail" tone="muted">
              Open the copy from {getDeviceLocale().formatDateTime(copy.keptAt)}
            </AppText>
          </Column>
        </Inline>
      </Touchable>
      <IconButton
        icon="more-vert"
        label={`Options for the copy of ${name}`}
        tone="muted"
        onPress={showOptions}
      />
    </View>
  );
}

export function KeptCopyList(): ReactElement[] {
  return useKeptCopies().copies.map((copy) => <KeptCopyCard key={copy.id} copy={copy} />);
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
