const NO_ENTITLEMENT = { premium: false, until: null, receipt: null, accountId: null };

/**
 * The production SubscriptionService. No store billing is bundled, so the Paywall offers no purchase.
 * docs/billing-and-push.md describes the interface.
 */
export const unavailableSubscriptions = {
  isUnavailable: true,
  setAccountId() {},
  getPackages: async () => [],
  async purchase(packageId) {
    throw new Error(`Cannot purchase ${packageId}: no store billing is bundled`);
  },
  restore: async () => NO_ENTITLEMENT,
  entitlement: async () => NO_ENTITLEMENT,
  onEntitlementChange: () => () => {},
};
