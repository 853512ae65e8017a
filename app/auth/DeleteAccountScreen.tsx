import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Banner } from '@/components/ui/Banner';
import { useDeleteAccountForm } from '@/hooks/account/useDeleteAccountForm';
import { showToast } from '@/hooks/core/toast';

import { AccountFormScreen } from './AccountFormScreen';
import { PasswordField } from './PasswordField';

export function DeleteAccountScreen(): ReactElement {
  const form = useDeleteAccountForm();
  const { email, keepWork } = form.values;
  // An edit made during the deletion would be lost with the account's store.
  usePreventRemove(form.isDeleting, () => showToast('Wait until the deletion has finished'));

  return (
    <AccountFormScreen
      title="Delete account"
      introduction={`This deletes ${email} and everything backed up in it, photos included.`}
      form={form}
      destructive
    >
      <SwitchRow
        label="Keep my work on this device"
        hint={
          keepWork
            ? 'Everything is downloaded first, and you carry on as a guest.'
            : 'Your work is removed from this device too.'
        }
        {...form.bindField('keepWork')}
      />
      <PasswordField
        label="Password"
        onSubmit={form.submitRequest}
        {...form.bindField('password')}
      />
      {form.isDeleting && keepWork && (
        <Banner message="Downloading your work and photos. Keep Chalkbid open." />
      )}
    </AccountFormScreen>
  );
}
