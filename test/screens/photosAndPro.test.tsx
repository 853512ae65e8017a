import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useState } from 'react';
import { AppState, Linking } from 'react-native';

import { LogoField } from '@/app/photos/LogoField';
import { ProSection } from '@/app/pro/ProSection';
import { AppFrame } from '@/components/layout/AppFrame';
import { LocalStoreContext } from '@/context/localStore';
import { ServicesContext } from '@/context/services';
import { OpenUpgradeContext } from '@/context/upgrade';
import { createLocalBilling } from '@/dev/localBilling';
import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { UserError } from '@/models/userError';
import { hasPro } from '@/services/limits';
import { entitlementState } from '@/store/entitlementState';
import { buildJob } from '@/test/support/factories';
import { setNextPickedImage } from '@/test/support/fakes/expo-image-picker';
import { createJpeg, describeImage, UPRIGHT_PHOTO } from '@/test/support/images';
import { addTestPhoto, listMediaFiles } from '@/test/support/mediaFixtures';
import {
  chooseMenuItem,
  getOpenStore,
  grantPro,
  pressButtons,
  restartApp,
  runAndFlush,
  startAsGuest,
} from '@/test/support/phoneApp';
import { openTestStore } from '@/test/support/testStore';

function createBilling(overrides) {
  return { ...createLocalBilling(async () => 'succeed'), ...overrides };
}

async function startOnJob({ photoCount = 0, ...services } = {}) {
  await startAsGuest(
    (transaction) => transaction.insertRow('jobs', buildJob({ id: 'job' })),
    services,
  );
  for (let index = 0; index < photoCount; index++) await act(() => addTestPhoto(getOpenStore()));
  await pressButtons(/^Bathroom renovation/);
}

async function startOnUpgradeScreen(billing) {
  await startOnJob({ photoCount: 3, billing });
  await pressButtons('Add after photo');
}

async function renderInFrame(element, billing = null) {
  const store = await openTestStore({ id: 'guest' });
  entitlementState.setState(FREE_ENTITLEMENT);
  render(
    <ServicesContext value={{ billing }}>
      <LocalStoreContext value={store}>
        <OpenUpgradeContext value={jest.fn()}>
          <AppFrame>
            <NavigationContainer>{element}</NavigationContainer>
          </AppFrame>
        </OpenUpgradeContext>
      </LocalStoreContext>
    </ServicesContext>,
  );
  await runAndFlush(() => {});
}

function LogoForm() {
  const [logoId, setLogoId] = useState(null);
  return <LogoField value={logoId} onChange={setLogoId} />;
}

test('a removed logo keeps its file for sent versions', async () => {
  setNextPickedImage(await createJpeg());
  await renderInFrame(<LogoForm />);
  await pressButtons('Choose logo');
  await screen.findByLabelText('Company logo');
  await pressButtons('Remove logo');
  expect(screen.queryByLabelText('Company logo')).toBeNull();
  expect(listMediaFiles({ id: 'guest' })).toHaveLength(1);
});

describe('photos', () => {
  test('a photo from the camera is stored upright', async () => {
    await startOnJob();
    await chooseMenuItem('Add after photo', 'Take photo');
    await pressButtons('Take photo');
    await screen.findByLabelText('After photo 1 of 1');
    const [file] = listMediaFiles(getOpenStore());
    expect(await act(() => describeImage(file.bytesSync()))).toEqual(UPRIGHT_PHOTO);
  });

  test('the viewer shows a photo after a restart', async () => {
    await startOnJob({ photoCount: 1 });
    await restartApp();
    await pressButtons(/^Bathroom renovation/, 'Before photo 1 of 1');
    const [{ uri }] = listMediaFiles(getOpenStore());
    expect(await screen.findByLabelText('Before photo 1 of 1')).toHaveProp('source', [{ uri }]);
  });

  test('denied camera access links to system settings', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await startOnJob();
    await chooseMenuItem('Add before photo', 'Take photo');
    await pressButtons('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the library works while camera access is denied', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    setNextPickedImage(await createJpeg());
    await startOnJob();
    await chooseMenuItem('Add before photo', 'Take photo');
    await pressButtons('Choose from library');
    expect(await screen.findByLabelText('Before photo 1 of 1')).toBeOnTheScreen();
  });
});

describe('Pro', () => {
  test('buying Pro at the photo limit allows a fourth photo', async () => {
    setNextPickedImage(await createJpeg());
    await startOnUpgradeScreen(createBilling());
    await pressButtons('Subscribe', 'Done');
    await chooseMenuItem('Add after photo', 'Choose from library');
    expect(await screen.findByLabelText('After photo 1 of 1')).toBeOnTheScreen();
  });

  test('a pending purchase is explained and grants nothing yet', async () => {
    await startOnUpgradeScreen(createBilling({ purchase: async () => ({ status: 'pending' }) }));
    await pressButtons('Subscribe');
    expect(await screen.findByText('Waiting for the store')).toBeOnTheScreen();
    expect(hasPro()).toBe(false);
  });

  test('prices that failed to load can be loaded again', async () => {
    const billing = createBilling();
    jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new UserError('No signal'));
    await startOnUpgradeScreen(billing);
    await pressButtons('Try again');
    expect(await screen.findByText('$9.99')).toBeOnTheScreen();
  });

  test('without a store, the upgrade screen says so and sells nothing', async () => {
    await startOnUpgradeScreen(null);
    expect(await screen.findByText(/There is no store/)).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });

  test.each([
    [true, 'Pro'],
    [false, 'No subscription found'],
  ])('restoring purchases with isPro=%s shows "%s"', async (isPro, expectedText) => {
    await renderInFrame(<ProSection />, { restore: async () => ({ ...FREE_ENTITLEMENT, isPro }) });
    await pressButtons('Restore purchases');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the first screen has Pro although the store has not answered', async () => {
    await grantPro();
    await startOnJob({ billing: createBilling({ getEntitlement: () => new Promise(() => {}) }) });
    expect(hasPro()).toBe(true);
  });

  test('a lapse is noticed on returning to the app', async () => {
    const billing = createBilling();
    await grantPro();
    AppState.addEventListener.mockClear();
    await startOnJob({ billing });
    billing.getEntitlement = async () => FREE_ENTITLEMENT;
    await runAndFlush(() => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });
    expect(hasPro()).toBe(false);
  });
});
