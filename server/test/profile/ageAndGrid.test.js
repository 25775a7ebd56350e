import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateAge } from '@wiama/common/age.js';
import { snapToGrid } from '@wiama/common/locationGrid.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1998, numRuns: 2000 };
const KM_PER_DEGREE = 111.195;

const formatDate = time => new Date(time).toISOString().slice(0, 10);

/** Date.UTC moves 29 February of a common year to 1 March. */
function getBirthday(birthDate, age, dayOffset = 0) {
  const [year, month, day] = birthDate.split('-').map(Number);
  return formatDate(Date.UTC(year + age, month - 1, day + dayOffset));
}

function calculateDistanceKm(first, second) {
  const lngScale = Math.cos((first.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(first.lat - second.lat, (first.lng - second.lng) * lngScale);
}

function createPositionArbitrary(maxLat) {
  const createDegrees = limit =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(value => value / 1e6);
  return fc.record({ lat: createDegrees(maxLat), lng: createDegrees(180) });
}

const birthDates = fc
  .integer({ min: 0, max: 30_000 })
  .map(dayCount => formatDate(Date.UTC(1930, 0, 1 + dayCount)));
const ages = fc.integer({ min: 1, max: 110 });

describe('calculateAge', () => {
  it('returns n on the nth birthday', () => {
    const property = fc.property(birthDates, ages, (birthDate, age) => {
      assert.equal(calculateAge(birthDate, getBirthday(birthDate, age)), age);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns n - 1 on the day before the nth birthday', () => {
    const property = fc.property(birthDates, ages, (birthDate, age) => {
      assert.equal(calculateAge(birthDate, getBirthday(birthDate, age, -1)), age - 1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts a 29 February birthday on 1 March of a common year', () => {
    const actualAges = ['2026-02-28', '2026-03-01'].map(today => calculateAge('2008-02-29', today));

    assert.deepEqual(actualAges, [17, 18]);
  });
});

describe('the birthDate schema', () => {
  it('accepts exactly the ages from 18 to 99', () => {
    const dayOffsets = fc.integer({ min: 0, max: 364 });
    const property = fc.property(birthDates, ages, dayOffsets, (birthDate, age, dayOffset) => {
      const context = { today: getBirthday(birthDate, age, dayOffset) };
      const isValid = profileSchema.fields.birthDate.isValidSync(birthDate, { context });
      assert.equal(isValid, age >= 18 && age <= 99);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('snapToGrid', () => {
  it('leaves a snapped position unchanged', () => {
    const property = fc.property(createPositionArbitrary(90), position => {
      assert.deepEqual(snapToGrid(snapToGrid(position)), snapToGrid(position));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('moves a position by at most half the diagonal of a 2 km cell', () => {
    const property = fc.property(createPositionArbitrary(80), position => {
      assert.ok(calculateDistanceKm(position, snapToGrid(position)) < 1.43);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives one result for every position within 0.99 km of a cell centre on each axis', () => {
    const offsetsKm = fc.double({ min: -0.99, max: 0.99, noNaN: true });
    const centers = createPositionArbitrary(80).map(snapToGrid);
    const property = fc.property(centers, offsetsKm, offsetsKm, (center, northKm, eastKm) => {
      const lat = center.lat + northKm / KM_PER_DEGREE;
      const lng = center.lng + eastKm / KM_PER_DEGREE / Math.cos((center.lat * Math.PI) / 180);
      assert.deepEqual(snapToGrid({ lat, lng }), center);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stays in range at the pole and the antimeridian', () => {
    assert.deepEqual(snapToGrid({ lat: 90, lng: 180 }), { lat: 89.991, lng: 120 });
  });
});
