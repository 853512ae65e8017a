import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { PinnedNotice } from '@/components/layout/PinnedNotice';
import { Banner } from '@/components/ui/Banner';
import { useGuestBackupNotice } from '@/hooks/account/useGuestBackupNotice';

export const GUEST_BACKUP_MESSAGE = 'Your work is only on this device. A free account backs it up.';

/** Goes under the header of a screen that sends an estimate. Shown once, after a guest's first send. */
export function GuestBackupNotice({ isSent }: { isSent: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isVisible, dismissNotice } = useGuestBackupNotice(isSent && isFocused);
  if (!isVisible || !isSent) return null;

  return (
    <PinnedNotice>
      <Banner message={GUEST_BACKUP_MESSAGE}>
        <ButtonBar
          secondary={{ label: 'Not now', onPress: dismissNotice }}
          primary={{ label: 'Create account', onPress: () => navigation.navigate('CreateAccount') }}
        />
      </Banner>
    </PinnedNotice>
  );
}
