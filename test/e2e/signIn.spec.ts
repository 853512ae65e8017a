import { randomUUID } from 'node:crypto';

import { logIn } from '@/services/api/accountApi';
import { startTestInbox } from '@/test/support/testInbox';
import { TEST_PASSWORD } from '@/test/support/testServer';

import {
  createAccount,
  createEstimateSeed,
  FAILED_REQUEST,
  getJobCard,
  pressInSettings,
  startSignedIn,
  submitSignIn,
  test,
} from './support/accounts';
import { fillFields, getField, getVisibleText, pressButtons } from './support/actions';
import { expect } from './support/fixtures';

const NEW_PASSWORD = 'level-chisel-mortar-4';

test('creating an account names each problem, and then signs in', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const takenEmail = (await createAccount(server)).email;
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await pressButtons(page, 'Create account');

  for (const [typedEmail, password, expectedMessage] of [
    [email, 'short', /at least 8 characters/],
    [email, 'password123', /easy to guess|common/],
    [takenEmail, TEST_PASSWORD, /already/],
  ]) {
    await fillFields(page, { 'E-mail': typedEmail, Password: password });
    await pressButtons(page, 'Create account');
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }

  await fillFields(page, { 'E-mail': ` ${email.toUpperCase()} ` });
  await getField(page, 'Password').press('Enter');
  await pressInSettings(page);
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('sign-in tells a wrong password from no signal', async ({
  page,
  context,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const { email } = await createAccount(server);
  await page.goto('/sign-in');
  await submitSignIn(page, email, 'not-the-password');
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is wrong.');

  await context.setOffline(true);
  await submitSignIn(page, email);
  await expect(page.getByRole('alert')).toContainText('No connection.');
});

test('a typed password can be shown, and is gone after a reload', async ({ page }) => {
  await page.goto('/sign-in');
  await fillFields(page, { Password: TEST_PASSWORD });
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'password');
  await pressButtons(page, 'Show password');
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');
  await page.reload();
  await expect(getField(page, 'Password')).toHaveValue('');
});

test('a code sent by SMTP resets the password and signs in', async ({
  page,
  startOwnServer,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const inbox = await startTestInbox();
  try {
    const server = await startOwnServer({ mailer: inbox.mailer });
    const { email, client } = await createAccount(server, createEstimateSeed('Kitchen'));
    await page.goto(`${server.baseUrl}/sign-in`);
    await fillFields(page, { 'E-mail': email });
    await pressButtons(page, 'Forgot password', 'Send code');
    const code = await inbox.takeResetCode(email);

    const wrongCode = code.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0'));
    await fillFields(page, { Code: wrongCode, 'New password': NEW_PASSWORD });
    await pressButtons(page, 'Set new password');
    await expect(page.getByRole('alert')).toContainText('code');

    await fillFields(page, { Code: `${code.slice(0, 4)} ${code.slice(4)}` });
    await pressButtons(page, 'Set new password');
    await expect(getJobCard(page, 'Kitchen')).toBeVisible();
    await expect(logIn(client, { email, password: NEW_PASSWORD })).resolves.toMatchObject({
      email,
    });
  } finally {
    await inbox.stop();
  }
});

test('changing the password needs the current one', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const { email, client } = await createAccount(server);
  await startSignedIn(page, { email });
  await pressInSettings(page, 'Change password');
  await fillFields(page, { 'Current password': 'not-the-password', 'New password': NEW_PASSWORD });
  await pressButtons(page, 'Change password');
  await expect(page.getByRole('alert')).toHaveText('This password is wrong.');

  await fillFields(page, { 'Current password': TEST_PASSWORD });
  await pressButtons(page, 'Change password');
  await expect(getVisibleText(page, 'Signed in')).toBeVisible();
  await expect(logIn(client, { email, password: NEW_PASSWORD })).resolves.toMatchObject({ email });
});
