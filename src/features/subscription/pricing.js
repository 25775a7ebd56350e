export function formatPrice(amount, currencyCode, locale) {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(
    amount,
  );
}

export function getMonthlyPrice({ price, monthCount }) {
  return price / monthCount;
}

/**
 * Returns how much less a month of `storePackage` costs than the most expensive month in
 * `packages`. The percentage is rounded down, so it never overstates the saving.
 */
export function getSavingPercent(storePackage, packages) {
  const ratio = getMonthlyPrice(storePackage) / Math.max(...packages.map(getMonthlyPrice));
  // toFixed removes the floating-point error that would turn an exact 20% into 19%.
  return Math.floor(Number(((1 - ratio) * 100).toFixed(6)));
}

/** Returns the one of `packages` with the lowest monthly price, or undefined if there is none. */
export function findBestValuePackage(packages) {
  const lowestMonthlyPrice = Math.min(...packages.map(getMonthlyPrice));
  return packages.find(storePackage => getMonthlyPrice(storePackage) === lowestMonthlyPrice);
}
