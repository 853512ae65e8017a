import type { Routes } from '@/app/navigation/types';
import type { Session } from '@/store/sessionState';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

const SIGNED_OUT_ROUTES: Routes = {
  SignIn: { path: 'sign-in', component: SignInScreen },
  CreateAccount: { path: 'create-account', component: CreateAccountScreen },
  ForgotPassword: { path: 'forgot-password', component: ForgotPasswordScreen },
};

const SIGNED_IN_ROUTES: Routes = {
  ChangePassword: { path: 'settings/password', component: ChangePasswordScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
};

const SYNC_ROUTES: Routes = {
  SyncStatus: { path: 'settings/sync', component: SyncStatusScreen },
};

export function getAuthRoutes({ account, token }: Session): Routes {
  return {
    ...(token === null ? SIGNED_OUT_ROUTES : SIGNED_IN_ROUTES),
    ...(account && SYNC_ROUTES),
  };
}
