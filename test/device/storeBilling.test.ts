// Runs the adapter and expo-iap's own JavaScript against a stand-in for its native module.
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { storeBilling } from '@/storefront';

const PRODUCT_ID = 'chalkbid_pro_monthly';
const DAY_MS = 86_400_000;
const PERIOD_END = Date.now() + 30 * DAY_MS;
const isIos = Platform.OS === 'ios';
const PRO = {
  isPro: true,
  productId: PRODUCT_ID,
  expiresAt: isIos ? PERIOD_END + 7 * DAY_MS : null,
};
const PURCHASED = { status: 'purchased', entitlement: PRO };

const events = new EventEmitter();
const finishPurchase = jest.fn();
const nativeModule = {
  initConnection: jest.fn(),
  fetchProducts: async () => [buildProduct()],
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  syncIOS: async () => true,
  finishTransaction: finishPurchase,
  acknowledgePurchaseAndroid: finishPurchase,
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
globalThis.expo.modules.ExpoIap = nativeModule;

function buildOffer(offerTokenAndroid, displayPrice, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, pricingPhasesAndroid };
}

function buildProduct() {
  const subscriptionOffers = [buildOffer('trial', 'Free', 2), buildOffer('base', '£8.99', 1)];
  const product = { id: PRODUCT_ID, type: 'subs', platform: Platform.OS, displayPrice: '£8.99' };
  return isIos ? product : { ...product, displayPrice: 'Free', subscriptionOffers };
}

let transactionCount = 0;

function buildPurchase(overrides = {}) {
  const id = `transaction-${++transactionCount}`;
  return {
    id,
    transactionId: id,
    purchaseToken: id,
    productId: PRODUCT_ID,
    transactionDate: Date.now(),
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: true,
    ...(isIos ? { store: 'apple', expirationDateIOS: PERIOD_END } : { store: 'google' }),
    ...overrides,
  };
}

function purchaseWithEvent(eventName, payload) {
  nativeModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => events.emit(eventName, payload));
    return [];
  });
  return storeBilling.purchase(PRODUCT_ID);
}

beforeEach(() => {
  finishPurchase.mockReset();
  nativeModule.initConnection.mockResolvedValue(true);
  nativeModule.getAvailableItems.mockResolvedValue([]);
});

test('products carry the recurring price', async () => {
  expect(await storeBilling.getProducts()).toMatchObject([
    { id: PRODUCT_ID, period: 'month', displayPrice: '£8.99' },
  ]);
});

describe('purchase', () => {
  test('bought: it grants Pro and is finished', async () => {
    expect(await purchaseWithEvent('purchase-updated', buildPurchase())).toEqual(PURCHASED);
    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('the request names the subscription and its base plan', async () => {
    await purchaseWithEvent('purchase-updated', buildPurchase());
    const expected = isIos
      ? { request: { apple: { sku: PRODUCT_ID } } }
      : { skus: [PRODUCT_ID], subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base' }] };
    expect(nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      type: 'subs',
      ...expected,
    });
  });

  test('a purchase that is returned without an event grants Pro', async () => {
    nativeModule.requestPurchase.mockResolvedValue([buildPurchase()]);
    expect(await storeBilling.purchase(PRODUCT_ID)).toEqual(PURCHASED);
  });

  test('a purchase that cannot be finished yet grants Pro', async () => {
    finishPurchase.mockRejectedValue({ code: 'network-error' });
    expect(await purchaseWithEvent('purchase-updated', buildPurchase())).toEqual(PURCHASED);
  });

  test('pending: it is neither granted nor finished', async () => {
    const purchase = buildPurchase({ purchaseState: 'pending' });
    expect(await purchaseWithEvent('purchase-updated', purchase)).toEqual({ status: 'pending' });
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['deferred-payment', 'pending'],
    ['user-cancelled', 'cancelled'],
  ])('the error event %s gives %s', async (code, status) => {
    expect(await purchaseWithEvent('purchase-error', { code })).toEqual({ status });
    expect(events.eventNames()).toEqual([]);
  });

  test('a cancellation that arrives as a rejection gives cancelled', async () => {
    nativeModule.requestPurchase.mockRejectedValue({
      code: 'user-cancelled',
      message: 'Cancelled',
    });
    expect(await storeBilling.purchase(PRODUCT_ID)).toEqual({ status: 'cancelled' });
  });

  test('failed: it rejects with a message for the user', async () => {
    const result = purchaseWithEvent('purchase-error', { code: 'billing-unavailable' });
    await expect(result).rejects.toThrow("The purchase didn't go through");
  });

  test('a subscription that is already owned grants Pro', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await purchaseWithEvent('purchase-error', { code: 'already-owned' })).toEqual(PURCHASED);
  });
});

describe('entitlement', () => {
  test('restored: an active subscription grants Pro', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await storeBilling.restore()).toEqual(PRO);
  });

  test('a payment that completed while the app was closed is finished', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await storeBilling.getEntitlement()).toEqual(PRO);
    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('a subscription that the store no longer lists grants nothing', async () => {
    expect(await storeBilling.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test.each([
    ['expired', { expirationDateIOS: Date.now() - DAY_MS }],
    ['refunded', { revocationDateIOS: Date.now() - DAY_MS }],
    ['suspended', { isSuspendedAndroid: true }],
    ['pending', { purchaseState: 'pending' }],
    ['for another product', { productId: 'other' }],
  ])('a purchase that is %s grants nothing', async (_name, overrides) => {
    nativeModule.getAvailableItems.mockResolvedValue([buildPurchase(overrides)]);
    expect(await storeBilling.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test("Pro holds during the App Store's billing grace period", async () => {
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.now() + DAY_MS };
    const purchase = buildPurchase({ expirationDateIOS: Date.now() - DAY_MS, renewalInfoIOS });
    nativeModule.getAvailableItems.mockResolvedValue([purchase]);
    expect((await storeBilling.getEntitlement()).isPro).toBe(true);
  });

  test('an unreachable store rejects instead of reporting the free plan', async () => {
    nativeModule.initConnection.mockRejectedValue({ code: 'init-connection' });
    await expect(storeBilling.getEntitlement()).rejects.toThrow("The store couldn't be reached");
  });
});
