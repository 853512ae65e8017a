import { buildEstimate } from '@/test/support/factories';
import { openDevice, syncInOrder } from '@/test/support/syncDevices';
import { TEST_PASSWORD } from '@/test/support/testServer';

import {
  createAccount,
  createEstimateSeed,
  pressInSettings,
  startSignedIn,
  submitSignIn,
} from '../support/accounts';
import { fillFields, getButton, getField, openTab, pressButtons } from '../support/actions';
import { startWithData } from '../support/seed';
import { createLongName, seedBusiness } from './seed';

async function tourSignIn({ page, visitState, startOwnServer }) {
  const server = await startOwnServer({ mailer: { sendMail: async () => {} } });
  await page.goto(server.baseUrl);
  await getButton(page, 'Sign in').waitFor();
  await visitState('welcome');
  await visitState('create account', 'Create account');
  await visitState('sign-in errors', 'I already have an account', 'Sign in');
  await visitState('forgot password', 'Forgot password');
  await fillFields(page, { 'E-mail': 'ada.featherstonehaugh.wojciechowska@example.com' });
  await pressButtons(page, 'Send code');
  await getField(page, 'Code').waitFor();
  await visitState('reset code');
}

async function tourAccount({ page, visitState, server }) {
  const { email } = await createAccount(server, createEstimateSeed('Kitchen'));
  await startWithData(page, createEstimateSeed('Porch'));
  await pressInSettings(page, 'Sign in');
  await submitSignIn(page, email);
  await getButton(page, 'Upload').waitFor();
  await visitState('guest upload dialog');
  await pressButtons(page, 'Upload');
  await getButton(page, 'OK').waitFor();
  await visitState('renumbering dialog');
  await pressButtons(page, 'OK');
  await openTab(page, 'Settings');
  await visitState('account settings');
  await visitState('change password', 'Change password');
  await visitState('delete account', 'Back', 'Delete account');
  await fillFields(page, { Password: TEST_PASSWORD });
  await visitState('delete account dialog', 'Delete account');
  await visitState('sign-out dialog', 'Cancel', 'Back', 'Sign out');
  await visitState('kept copy', 'Keep a copy');
  await visitState('copy menu', /^Options for the copy/);
  await visitState('remove copy dialog', 'Remove copy');
  await visitState('move copy dialog', 'Cancel', /^Options for the copy/, 'Move to guest work');
  await visitState('sync paused', 'Cancel', /Open the copy/);
}

async function tourSyncConflicts({ page, visitState, server }) {
  const { email, client, device, seeded } = await createAccount(server, seedBusiness);
  const tablet = await openDevice(client, 'tablet', { getTime: Date.now });
  await tablet.sync();
  await tablet.updateRow('jobs', seeded.job.id, { title: createLongName('Shower') });
  await device.updateRow('jobs', seeded.job.id, { title: createLongName('Wet room') });
  await device.insertRow('estimates', buildEstimate(seeded.job.id));
  await syncInOrder(tablet, device);
  await startSignedIn(page, { email });
  await pressInSettings(page, 'Sync status');
  await getButton(page, 'Dismiss').waitFor();
  await visitState('sync conflicts');
  await visitState('dismiss version dialog', 'Dismiss');
}

async function tourFullAccount({ page, visitState, startOwnServer }) {
  const server = await startOwnServer({ config: { maxRowsPerAccount: 3 } });
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, account, server.baseUrl);
  await page.goto(`${server.baseUrl}/job-form`);
  await fillFields(page, { Title: createLongName('Porch'), 'Customer name': 'Ada Stone' });
  await pressButtons(page, 'Save');
  await getButton(page, 'Move to next stage').waitFor();
  await page.goto(server.baseUrl);
  await getButton(page, 'Storage is full').waitFor();
  await visitState('sync bar');
  await visitState('refused change', 'Storage is full');
  await visitState('discard change dialog', 'Discard change');
  await visitState('backed up', 'Discard');
}

export const ACCOUNT_TOURS = {
  'sign-in': tourSignIn,
  account: tourAccount,
  'sync conflicts': tourSyncConflicts,
  'full account': tourFullAccount,
};
