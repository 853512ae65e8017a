import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { Banner } from '@/components/ui/Banner';
import { useGuestBackupNotice } from '@/hooks/account/useGuestBackupNotice';
import { contentColumn, space } from '@/styles/tokens';

export const GUEST_BACKUP_MESSAGE = 'Your work is only on this device. A free account backs it up.';

/** Goes under the header of a screen that sends an estimate. Shown once, after a guest's first send. */
export function GuestBackupNotice({ isSent }: { isSent: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isVisible, dismissNotice } = useGuestBackupNotice(isSent && isFocused);
  if (!isVisible) return null;

  return (
    <View style={styles.notice} aria-live="polite">
      <Banner message={GUEST_BACKUP_MESSAGE}>
        <ButtonBar
          secondary={{ label: 'Not now', onPress: dismissNotice }}
          primary={{ label: 'Create account', onPress: () => navigation.navigate('CreateAccount') }}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
