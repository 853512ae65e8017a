import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, RefreshControl } from 'react-native';

import { readToken } from '@/device/token';
import { syncState } from '@/services/account/syncState';
import { logIn, logOut, signUp } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';
import { readDraft, saveDraft } from '@/services/drafts';
import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { syncStore } from '@/services/sync/syncStore';
import { selectNextSequenceNumber } from '@/store/estimateSelectors';
import { PENDING_UPLOADS } from '@/store/localValues';
import { buildJob } from '@/test/support/factories';
import { setIsOnline } from '@/test/support/fakes/expo-network';
import { keychain } from '@/test/support/fakes/expo-secure-store';
import { resetDatabases } from '@/test/support/fakes/expo-sqlite';
import {
  chooseMenuItem,
  fillFields,
  getOpenStore,
  launchApp,
  openTab,
  pressButtons,
  restartApp,
  runAndFlush,
  startAsGuest,
} from '@/test/support/phoneApp';
import { spawnServerProcess } from '@/test/support/serverProcess';
import { insertNumberedEstimate } from '@/test/support/syncFixtures';
import { createTestDatabase } from '@/test/support/testDatabase';
import { insertRow, openTestStore } from '@/test/support/testStore';

// The presets have no native networking, so axios sends its requests through Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const PASSWORD = 'grout-trowel-spacer-9';

let database, mediaDirectory, serverProcess, services, account;

beforeAll(async () => {
  database = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'chalkbid-media-'));
  serverProcess = spawnServerProcess({ DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory });
  services = { apiUrl: (await serverProcess.waitUntilListening()).baseUrl };
});

afterAll(async () => {
  await serverProcess.stop();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

beforeEach(async () => {
  account = await signUp(createClient(), {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });
  await addJobOnOtherDevice('Kitchen');
});

function createClient(token?) {
  return createHttpClient({ baseUrl: services.apiUrl, token });
}

async function addJobOnOtherDevice(title) {
  const store = await openTestStore();
  await insertRow(store, 'jobs', buildJob({ title }));
  await act(() => syncStore(store, createClient(account.token)));
}

async function listServerJobTitles() {
  const store = await openTestStore();
  await act(() => syncStore(store, createClient(account.token)));
  return [...store.state.getState().jobs.values()].map((job) => job.title).sort();
}

function waitUntilSynced() {
  const expected = { phase: 'idle', lastSyncedAt: expect.any(Number), waitingRowCount: 0 };
  return waitFor(() => expect(syncState.getState().status).toMatchObject(expected));
}

async function submitSignIn() {
  await pressButtons('Sign in');
  await fillFields({ 'E-mail': account.email, Password: PASSWORD });
  await pressButtons('Sign in');
}

async function startSignedIn() {
  await launchApp(services);
  await submitSignIn();
  await screen.findByText('Kitchen');
  await waitUntilSynced();
}

test('the token is stored in the keychain only, and works after a restart', async () => {
  await startSignedIn();
  const settings = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(settings)).not.toContain((await readToken()).token);

  await addJobOnOtherDevice('Porch');
  await restartApp(services);
  expect(await screen.findByText('Porch')).toBeOnTheScreen();
});

test('a token that outlives a reinstall is removed', async () => {
  await startSignedIn();
  resetDatabases();
  await AsyncStorage.clear();
  await restartApp(services);
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});

test.each([
  ['pull-to-refresh', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ['reconnecting', () => setIsOnline(true)],
  [
    'returning to the app',
    () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  ],
])('%s starts a sync', async (_name, triggerSync) => {
  AppState.addEventListener.mockClear();
  await startSignedIn();
  await addJobOnOtherDevice('Porch');
  await runAndFlush(triggerSync);
  expect(await screen.findByText('Porch')).toBeOnTheScreen();
});

test('guest work is uploaded, and unfinished typing comes along', async () => {
  await startAsGuest(
    (transaction) => transaction.insertRow('jobs', buildJob({ title: 'Porch' })),
    services,
  );
  await act(() => saveDraft(getOpenStore(), 'example', { title: 'Half typed' }));
  await openTab('Settings');
  await submitSignIn();
  await screen.findByText(/has 1 job from guest use/);
  await pressButtons('Upload');
  await screen.findByText('Guest work added to your account');
  await waitUntilSynced();
  expect(await listServerJobTitles()).toEqual(['Kitchen', 'Porch']);
  expect(readDraft(getOpenStore(), 'example')).toEqual({ title: 'Half typed' });
});

describe("a new account continues the guest's numbers", () => {
  async function createAccountFromSettings() {
    await openTab('Settings');
    await pressButtons('Create account');
    await fillFields({ 'E-mail': `${randomUUID()}@example.com`, Password: PASSWORD });
    await pressButtons('Create account');
    await waitUntilSynced();
  }

  test('when the upload is declined', async () => {
    await startAsGuest(async (transaction) => {
      const job = await transaction.insertRow('jobs', buildJob());
      await insertNumberedEstimate(transaction, job.id, { status: 'sent', sentAt: 1000 });
    }, services);
    await createAccountFromSettings();
    await pressButtons('Not now');
    await screen.findByText('You can upload it later from Settings');
    await waitUntilSynced();
    expect(selectNextSequenceNumber(getOpenStore().state.getState())).toBe(2);
  });

  test('when the guest only set the next number', async () => {
    await startAsGuest(async () => {}, services);
    await act(() => saveNumberSettings(getOpenStore(), { nextNumber: 412 }));
    await createAccountFromSettings();
    expect(selectNextSequenceNumber(getOpenStore().state.getState())).toBe(412);
  });
});

test('a timeout signs nobody out', async () => {
  await startSignedIn();
  const expectedToken = await readToken();
  const unresponsiveServer = createServer(() => {});
  await new Promise((resolve) => unresponsiveServer.listen(0, '127.0.0.1', resolve));
  const interceptorId = axios.interceptors.request.use((config) => ({ ...config, timeout: 50 }));
  try {
    await restartApp({ apiUrl: `http://127.0.0.1:${unresponsiveServer.address().port}` });
    await waitFor(() => expect(syncState.getState().status.message).toMatch('took too long'));
    await openTab('Settings');
    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    expect(await readToken()).toEqual(expectedToken);
  } finally {
    axios.interceptors.request.eject(interceptorId);
    unresponsiveServer.close();
  }
});

test('signing out names the drafts that removing the copy would lose', async () => {
  await startSignedIn();
  for (const key of ['newJob:', 'line:estimate', 'unfinishedLine:estimate']) {
    await act(() => saveDraft(getOpenStore(), key, { title: 'Half typed' }));
  }
  await openTab('Settings');
  await pressButtons('Sign out');
  expect(
    await screen.findByText(
      /Not backed up yet: 1 unfinished estimate line and 1 unsaved job form\./,
    ),
  ).toBeOnTheScreen();
});

test('a refused token shows sign-in, which can be put off', async () => {
  await startSignedIn();
  await logOut(createClient((await readToken()).token));
  await restartApp(services);
  await pressButtons('Not now');
  expect(await screen.findByText('Sync is paused until you sign in')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
});

test('signing out keeps a copy that opens from Welcome', async () => {
  await startSignedIn();
  await openTab('Settings');
  await pressButtons('Sign out', 'Keep a copy');
  await restartApp(services);
  await pressButtons(/Open the copy/);
  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});

test('a copy is not removed if a photo was queued after the question was asked', async () => {
  await startSignedIn();
  await openTab('Settings');
  await pressButtons('Sign out');
  await screen.findByText(/All your work is backed up/);
  await act(() =>
    getOpenStore().commit((transaction) => transaction.setLocalValue(PENDING_UPLOADS, ['photo'])),
  );
  await pressButtons('Remove from this device');
  await chooseMenuItem(`Options for the copy of ${account.email}`, 'Remove copy');
  expect(await screen.findByText(/Not backed up yet: 1 photo\./)).toBeOnTheScreen();
});

test('deleting the account keeps its work as a guest', async () => {
  await startSignedIn();
  await openTab('Settings');
  await pressButtons('Delete account');
  await fillFields({ Password: PASSWORD });
  await pressButtons('Delete account', 'Delete');
  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
  expect(getOpenStore().id).toBe('guest');
  screen.unmount();
  await expect(logIn(createClient(), { email: account.email, password: PASSWORD })).rejects.toThrow(
    'is wrong',
  );
});
