/** True if the store's `entitlement` was bought by `user` and the server does not reflect it. */
export function needsReceiptUpload(entitlement, user) {
  if (entitlement.accountId !== user.id) {
    return false;
  }
  if (entitlement.premium && user.isPremium) {
    return new Date(entitlement.until) > new Date(user.premiumUntil);
  }
  return entitlement.premium !== user.isPremium;
}
