import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { DialogBox } from '@/components/dialogs/DialogBox';
import { useBackgroundSync } from '@/hooks/account/useBackgroundSync';
import { useGuestUpload } from '@/hooks/account/useGuestUpload';
import { useAction } from '@/hooks/core/useAction';

/** Syncs a signed-in account, and opens whatever sync needs the user to answer. */
export function AccountSync(): ReactElement | null {
  const navigation = useNavigation();
  const [refusedToken, setRefusedToken] = useState<string | null>(null);
  const { offer, acceptOffer, declineOffer } = useGuestUpload();
  const handleAccept = useAction(acceptOffer);
  const handleDecline = useAction(declineOffer);

  useBackgroundSync({
    onTokenRefused: setRefusedToken,
    onLimitReached: (limit) => navigation.navigate('Upgrade', limit ? { limit } : undefined),
  });

  // An effect, because the SignIn route exists only once the session has rendered without a token.
  useEffect(() => {
    if (refusedToken === null) return;
    Keyboard.dismiss();
    navigation.navigate('SignIn', { reason: 'expired' });
  }, [refusedToken, navigation]);

  if (!offer) return null;
  return (
    <DialogBox {...offer} onAnswer={(answer) => (answer ? handleAccept() : handleDecline())} />
  );
}
