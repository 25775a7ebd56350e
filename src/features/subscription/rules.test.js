import fc from 'fast-check';
import { needsReceiptUpload } from './entitlement.js';
import { findBestValuePackage, formatPrice, getSavingPercent } from './pricing.js';

describe('getSavingPercent', () => {
  it.each([
    [14.99, 6, 53.94, 40],
    [10, 12, 96, 20],
    [10, 3, 29.99, 0],
  ])(
    'compares %d a month with %i months for %d: %i',
    (monthlyPrice, monthCount, price, expected) => {
      const packages = [
        { monthCount: 1, price: monthlyPrice },
        { monthCount, price },
      ];

      expect(getSavingPercent(packages[1], packages)).toBe(expected);
    },
  );

  it('equals the saving computed in whole cents, rounded down', () => {
    const cents = fc.integer({ min: 99, max: 20_000 });
    const property = fc.property(cents, cents, (monthlyCents, yearlyCents) => {
      fc.pre(yearlyCents <= 12 * monthlyCents);
      const packages = [
        { monthCount: 1, price: monthlyCents / 100 },
        { monthCount: 12, price: yearlyCents / 100 },
      ];
      const savedCents = 12 * monthlyCents - yearlyCents;
      const expectedPercent = Math.floor((100 * savedCents) / (12 * monthlyCents));

      expect(getSavingPercent(packages[1], packages)).toBe(expectedPercent);
    });

    fc.assert(property, { seed: 7 });
  });
});

describe('findBestValuePackage', () => {
  it('chooses the lowest monthly price, not the longest period', () => {
    const packages = [
      { id: 'quarter', monthCount: 3, price: 24 },
      { id: 'year', monthCount: 12, price: 108 },
    ];

    expect(findBestValuePackage(packages).id).toBe('quarter');
  });
});

describe('formatPrice', () => {
  it.each([
    ['en', '€53.94'],
    ['fr', '53,94\u00A0€'],
  ])('follows the locale %s', (locale, expectedText) => {
    expect(formatPrice(53.94, 'EUR', locale)).toBe(expectedText);
  });
});

describe('needsReceiptUpload', () => {
  const MARCH = '2030-03-01T00:00:00.000Z';
  const APRIL = '2030-04-01T00:00:00.000Z';
  const freeUser = { id: 'buyer', isPremium: false, premiumUntil: null };
  const premiumUser = { id: 'buyer', isPremium: true, premiumUntil: MARCH };

  it.each([
    ['a purchase', true, { premium: true, until: MARCH }, freeUser],
    ['a renewal', true, { premium: true, until: APRIL }, premiumUser],
    ['a lapse', true, { premium: false, until: MARCH }, premiumUser],
    ['a known purchase', false, { premium: true, until: MARCH }, premiumUser],
    ['a known lapse', false, { premium: false, until: MARCH }, freeUser],
    ["another account's purchase", false, { premium: true, accountId: 'other' }, freeUser],
    ['a phone without a purchase', false, { premium: false, accountId: null }, premiumUser],
  ])('for %s is %s', (_description, expectedResult, entitlement, user) => {
    expect(needsReceiptUpload({ accountId: 'buyer', ...entitlement }, user)).toBe(expectedResult);
  });
});
