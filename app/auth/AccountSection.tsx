import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { MenuRow } from '@/components/data/MenuRow';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { useMoveToGuest } from '@/hooks/account/useMoveToGuest';
import { useSession } from '@/hooks/account/useSession';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useSyncIssues } from '@/hooks/account/useSyncIssues';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';
import { offerGuestUpload } from '@/services/account/guestWork';
import type { Account } from '@/store/sessionState';

import { GUEST_BACKUP_MESSAGE } from './GuestBackupNotice';
import { KeptCopyList } from './KeptCopyList';

function Identity({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Inline gap="md">
      <Icon name="account-circle" size={40} />
      <Column fill>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="detail" tone="muted">
          {detail}
        </AppText>
      </Column>
    </Inline>
  );
}

function GuestCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <Identity name="Guest" detail={GUEST_BACKUP_MESSAGE} />
      <ButtonBar
        secondary={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        primary={{ label: 'Create account', onPress: () => navigation.navigate('CreateAccount') }}
      />
    </Card>
  );
}

function SyncStatusRow(): ReactElement {
  const navigation = useNavigation();
  const { title, lastSyncText } = useSyncSummary();
  const { issueCount } = useSyncIssues();
  return (
    <MenuRow
      icon="sync"
      label="Sync status"
      detail={issueCount > 0 ? title : `${title}\nLast sync: ${lastSyncText}`}
      accessory={issueCount > 0 && <StatusPill label={`${issueCount} to check`} color="amber" />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

function AccountRows({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const { token, guestWork } = useSession();
  const { isPreparing, signOut } = useSignOut();
  const moveToGuest = useMoveToGuest();
  const isSignedIn = token !== null;
  return (
    <>
      <Card>
        <Identity
          name={account.email}
          detail={isSignedIn ? 'Signed in' : 'Not signed in. Changes stay on this device.'}
        />
      </Card>
      {!isSignedIn && (
        <MenuRow icon="login" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      )}
      <SyncStatusRow />
      {isSignedIn && guestWork && (
        <MenuRow
          icon="cloud-upload"
          label="Upload guest work"
          detail={guestWork.description}
          onPress={offerGuestUpload}
        />
      )}
      {isSignedIn && (
        <MenuRow
          icon="lock"
          label="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      {!isSignedIn && (
        <MenuRow
          icon="person"
          label="Move to guest work"
          detail="If this account no longer exists"
          onPress={() => moveToGuest(account)}
        />
      )}
      <MenuRow
        icon="logout"
        label="Sign out"
        detail={isPreparing ? 'Checking your backup…' : undefined}
        onPress={signOut}
      />
      {isSignedIn && (
        <MenuRow
          icon="delete-forever"
          label="Delete account"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </>
  );
}

export function AccountSection(): ReactElement {
  const { account, token } = useSession();
  return (
    <Section title="Account">
      {account ? <AccountRows account={account} /> : <GuestCard />}
      {token === null && <KeptCopyList />}
    </Section>
  );
}
