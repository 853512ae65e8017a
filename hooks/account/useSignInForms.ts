import { useEffect, useState } from 'react';
import type * as z from 'zod/mini';

import { useServices } from '@/context/services';
import { showToast } from '@/hooks/core/toast';
import {
  loginRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signupRequestSchema,
  type AuthResponse,
  type Credentials,
  type ResetCodeRequest,
  type ResetPasswordRequest,
} from '@/models/account';
import { UserError } from '@/models/userError';
import { openAccount } from '@/services/account/accountCopies';
import { prepareAccountStore } from '@/services/account/authentication';
import { logIn, requestResetCode, resetPassword, signUp } from '@/services/api/accountApi';
import type { HttpClient } from '@/services/api/httpClient';
import type { LocalStore } from '@/store/localStore';
import { getSession } from '@/store/sessionState';

import { useAccountForm, type AccountForm } from './useAccountForm';
import { useHttpClient, useSession } from './useSession';

/** Not a route param, which would put the address in the browser's history. */
const typedEmails = new WeakMap<LocalStore, string>();

async function completeSignIn({ accountId, email, token }: AuthResponse): Promise<void> {
  const previousAccount = getSession().account;
  await openAccount({ id: accountId, email }, token);
  if (previousAccount && previousAccount.id !== accountId) {
    showToast(`The copy of ${previousAccount.email} is kept. Sign out to open it.`);
  }
}

/** A form that starts with the address typed into the previous one. */
function useEmailForm<Fields extends object, Output extends object>(
  otherFields: Fields,
  schema: z.ZodMiniType<Output>,
  sendRequest: (client: HttpClient, values: Output) => Promise<unknown>,
): AccountForm<Fields & { email: string }> {
  const { account, store } = useSession();
  const [email] = useState(() => typedEmails.get(store) ?? account?.email ?? '');
  const form = useAccountForm({ ...otherFields, email }, schema, sendRequest);
  useEffect(() => {
    typedEmails.set(store, form.values.email);
  }, [store, form.values.email]);
  return form;
}

export function useSignInForm(): AccountForm<Credentials> {
  const { apiUrl } = useServices();
  return useEmailForm({ password: '' }, loginRequestSchema, async (client, credentials) => {
    const response = await logIn(client, credentials);
    await prepareAccountStore(apiUrl, response);
    await completeSignIn(response);
  });
}

export function useCreateAccountForm(): AccountForm<Credentials> {
  return useEmailForm({ password: '' }, signupRequestSchema, async (client, credentials) => {
    await completeSignIn(await signUp(client, credentials));
  });
}

export function useResetCodeForm(onSent: (email: string) => void): AccountForm<ResetCodeRequest> {
  return useEmailForm({}, resetCodeRequestSchema, async (client, request) => {
    await requestResetCode(client, request);
    onSent(request.email);
  });
}

export function useResetPasswordForm(email: string): AccountForm<ResetPasswordRequest> {
  const { apiUrl } = useServices();
  const initialValues = { email, code: '', newPassword: '' };
  return useAccountForm(initialValues, resetPasswordRequestSchema, async (client, request) => {
    const response = await resetPassword(client, request);
    await prepareAccountStore(apiUrl, response).catch((cause) => {
      // The code is used up, so submitting this form again cannot succeed.
      throw new UserError(
        'Your password was changed, but your account could not be opened. Check your signal, then go back and sign in.',
        { cause },
      );
    });
    await completeSignIn(response);
  });
}

export function useResendResetCode(email: string): () => Promise<void> {
  const client = useHttpClient();
  return async () => {
    await requestResetCode(client, { email });
    showToast('New code sent');
  };
}
