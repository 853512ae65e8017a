import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLocalBilling } from '@/dev/localBilling';
import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { loadCachedEntitlement, purchasePro, refreshEntitlement } from '@/services/entitlement';
import { hasPro } from '@/services/limits';
import { entitlementState } from '@/store/entitlementState';
import { setIsOnline } from '@/test/support/fakes/expo-network';

const billing = createLocalBilling(async () => 'succeed');
const lapsedBilling = { getEntitlement: async () => FREE_ENTITLEMENT };

async function restartApp() {
  entitlementState.setState(FREE_ENTITLEMENT);
  await loadCachedEntitlement();
}

beforeEach(async () => {
  setIsOnline(true);
  await AsyncStorage.clear();
  await restartApp();
});

test('a purchase is cached across a restart', async () => {
  await purchasePro(billing, 'pro');
  await restartApp();
  expect(hasPro()).toBe(true);
});

test('a lapse reported online is cached across a restart', async () => {
  await purchasePro(billing, 'pro');
  await refreshEntitlement(lapsedBilling);
  await restartApp();
  expect(hasPro()).toBe(false);
});

test('a store that fails does not end Pro', async () => {
  await purchasePro(billing, 'pro');
  await refreshEntitlement({ getEntitlement: () => Promise.reject(new Error('unreachable')) });
  expect(hasPro()).toBe(true);
});

test('an empty answer while offline does not end Pro', async () => {
  await purchasePro(billing, 'pro');
  setIsOnline(false);
  await refreshEntitlement(lapsedBilling);
  expect(hasPro()).toBe(true);
});

test('an answer from before a purchase does not undo it', async () => {
  await refreshEntitlement({
    getEntitlement: () => purchasePro(billing, 'pro').then(() => FREE_ENTITLEMENT),
  });
  expect(hasPro()).toBe(true);
});

test('a cached entitlement ends at its expiry time', async () => {
  const entitlement = { isPro: true, productId: 'pro', expiresAt: Date.now() - 1 };
  await refreshEntitlement({ getEntitlement: async () => entitlement });
  expect(hasPro()).toBe(false);
});
