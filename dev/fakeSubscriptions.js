import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { unavailableSubscriptions } from '../src/services/device/unavailableSubscriptions.js';

// As in a real store account, the entitlement persists across restarts and sign-outs.
const STORAGE_KEY = 'dev:storeSubscription';

const PACKAGES = [
  { id: 'premium_1_month', monthCount: 1, price: 14.99, currencyCode: 'EUR' },
  { id: 'premium_6_months', monthCount: 6, price: 53.94, currencyCode: 'EUR' },
];

async function readEntitlement() {
  const storedSubscription = await AsyncStorage.getItem(STORAGE_KEY);
  if (!storedSubscription) {
    return unavailableSubscriptions.entitlement();
  }
  const { accountId, expiryMs } = JSON.parse(storedSubscription);
  return {
    premium: expiryMs > Date.now(),
    until: new Date(expiryMs).toISOString(),
    receipt: `dev:subscription:${accountId}:${expiryMs}`,
    accountId,
  };
}

/** Creates a SubscriptionService whose receipts fakeReceiptVerifier.js accepts. */
export function createFakeSubscriptions() {
  let accountId = null;
  let changeHandler = null;
  let nextPurchaseOutcome = 'purchased';
  let packages = PACKAGES;
  let hasBilling = true;

  function writeSubscription(expiresAt) {
    const subscription = { accountId, expiryMs: expiresAt.getTime() };
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
  }

  async function changeSubscription(expiresAt) {
    await writeSubscription(expiresAt);
    changeHandler?.();
  }

  async function purchasePackage(packageId) {
    const outcome = nextPurchaseOutcome;
    nextPurchaseOutcome = 'purchased';
    if (outcome === 'failed') {
      throw new Error(`Simulated payment failure for ${packageId}`);
    }
    if (outcome === 'purchased') {
      const { monthCount } = PACKAGES.find(({ id }) => id === packageId);
      await writeSubscription(addMonths(new Date(), monthCount));
    }
    return outcome;
  }

  const simulations = {
    grantPremium: () => changeSubscription(addMonths(new Date(), 1)),
    lapsePremium: () => changeSubscription(new Date(0)),
    setNextPurchaseOutcome(outcome) {
      nextPurchaseOutcome = outcome;
    },
    setHasPackages(hasPackages) {
      packages = hasPackages ? PACKAGES : [];
    },
    setHasBilling(value) {
      hasBilling = value;
    },
  };

  return {
    get isUnavailable() {
      return !hasBilling;
    },
    setAccountId(userId) {
      accountId = userId;
    },
    getPackages: async () => packages,
    purchase: purchasePackage,
    restore: readEntitlement,
    entitlement: readEntitlement,
    onEntitlementChange(handler) {
      changeHandler = handler;
      return () => {
        changeHandler = null;
      };
    },

    ...simulations,
    controls: {
      title: 'Store',
      actions: {
        'Grant Premium': simulations.grantPremium,
        'Lapse Premium': simulations.lapsePremium,
        'Cancel the next purchase': () => simulations.setNextPurchaseOutcome('cancelled'),
        'Fail the next purchase': () => simulations.setNextPurchaseOutcome('failed'),
        'Defer the next purchase': () => simulations.setNextPurchaseOutcome('deferred'),
        'Withdraw the packages': () => simulations.setHasPackages(false),
        'Offer the packages': () => simulations.setHasPackages(true),
        'Remove billing, as in a release': () => simulations.setHasBilling(false),
        'Add billing': () => simulations.setHasBilling(true),
      },
    },
  };
}
