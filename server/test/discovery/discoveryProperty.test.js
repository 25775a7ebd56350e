import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
  DIETS,
  EDUCATIONS,
  FAMILY_STATUSES,
  MARRIAGE_TIMELINES,
  PRACTICE_LEVELS,
  PRAYERS,
  PRIORITIES,
  SMOKING_FREQUENCIES,
} from '@wiama/common/enums.js';
import fc from 'fast-check';
import { createBlock, deleteAllMembers, fetchAllProfiles } from '../support/discoveryRequests.js';
import { createSwipe, createWoman, PREMIUM_USER } from '../support/factories.js';
import { marriagePlansArbitrary } from '../support/marriagePlansArbitrary.js';
import { startTestServer } from '../support/startTestServer.js';
import { listExpectedCandidates } from './referenceDiscovery.js';

const MEMBER_COUNT = 80;
const VIEWER_COUNT = 25;
const ORIGINS = ['MA', 'DZ', 'SN', 'TR'];
const LANGUAGES = ['fr', 'en', 'ar', 'kab'];

const server = await startTestServer();
after(() => server.close());

/** Generates `usualValue` `weight` times as often as a value of `otherArbitrary`. */
function preferValue(usualValue, weight, otherArbitrary) {
  return fc.oneof({ arbitrary: fc.constant(usualValue), weight }, otherArbitrary);
}

const pickSome = values => fc.subarray(values, { minLength: 1, maxLength: 3 });
const pickFilter = values => preferValue([], 3, pickSome(values));

const gendersArbitrary = fc.oneof(
  { arbitrary: fc.constant({ gender: 'female', seekingGender: 'male' }), weight: 12 },
  { arbitrary: fc.constant({ gender: 'male', seekingGender: 'female' }), weight: 6 },
  fc.constantFrom('female', 'male').map(gender => ({ gender, seekingGender: gender })),
);

// Birthdays surround the dates of the scenarios, so that many ages are at a boundary.
const birthDateArbitrary = fc.oneof(
  fc.constantFrom('1996-02-29', '2000-02-29'),
  fc
    .tuple(fc.integer({ min: 1992, max: 2004 }), fc.constantFrom('02-27', '02-28', '03-01'))
    .map(parts => parts.join('-')),
);

function createMemberArbitrary({ latitudes, longitudes }) {
  return fc
    .record({
      genders: gendersArbitrary,
      user: fc.record({
        status: preferValue('active', 20, fc.constantFrom('suspended', 'deleted')),
        isPaused: preferValue(false, 20, fc.constant(true)),
        isIncognito: preferValue(false, 8, fc.constant(true)),
      }),
      profile: fc.record({
        verification: preferValue('verified', 15, fc.constantFrom('none', 'pending', 'rejected')),
        moderation: preferValue('approved', 20, fc.constantFrom('pending', 'rejected')),
        birthDate: birthDateArbitrary,
        lat: fc.constantFrom(...latitudes),
        lng: fc.constantFrom(...longitudes),
        practiceLevel: fc.constantFrom(...PRACTICE_LEVELS),
        priorities: pickSome(PRIORITIES),
        marriageTimeline: fc.constantFrom(...MARRIAGE_TIMELINES),
        prayer: fc.constantFrom(...PRAYERS),
        diet: fc.constantFrom(...DIETS),
        familyStatus: fc.constantFrom(...FAMILY_STATUSES),
        education: fc.constantFrom(...EDUCATIONS),
        origins: pickSome(ORIGINS),
        languages: pickSome(LANGUAGES),
        // The reference ignores these two, which must not affect a viewer without exclusionFilters.
        marriagePlans: marriagePlansArbitrary,
        smoking: fc.constantFrom(null, ...SMOKING_FREQUENCIES),
      }),
      preferences: fc.record({
        ageMin: preferValue(18, 2, fc.integer({ min: 24, max: 28 })),
        ageMax: preferValue(99, 2, fc.integer({ min: 28, max: 34 })),
        maxDistanceKm: fc.constantFrom(5, 25, 50, 100, 500),
        practiceLevels: pickFilter(PRACTICE_LEVELS),
        familyStatuses: pickFilter(FAMILY_STATUSES),
        educations: pickFilter(EDUCATIONS),
        origins: pickFilter(ORIGINS),
        languages: pickFilter(LANGUAGES),
        useSoftFilters: fc.boolean(),
      }),
      photos: fc.tuple(
        fc.record({ moderation: preferValue('approved', 20, fc.constant('pending')) }),
      ),
    })
    .map(({ genders, user, profile, ...member }) => ({
      ...member,
      user: { ...user, ...PREMIUM_USER },
      profile: { ...profile, ...genders },
    }));
}

const relationsArbitrary = fc.uniqueArray(
  fc
    .record({
      type: fc.constantFrom('like', 'block'),
      fromIndex: fc.nat(MEMBER_COUNT - 1),
      toIndex: fc.nat(MEMBER_COUNT - 1),
    })
    .filter(relation => relation.fromIndex !== relation.toIndex),
  { minLength: 200, maxLength: 200, selector: relation => JSON.stringify(relation) },
);

async function insertPopulation(memberAttributes, indexedRelations) {
  await deleteAllMembers(server);
  const members = await Promise.all(
    memberAttributes.map(async attributes => ({
      ...attributes,
      ...(await createWoman(server, attributes)),
    })),
  );
  const relations = indexedRelations.map(({ type, fromIndex, toIndex }) => ({
    type,
    from: members[fromIndex],
    to: members[toIndex],
  }));
  const factoryByType = { like: createSwipe, block: createBlock };
  await Promise.all(relations.map(({ type, from, to }) => factoryByType[type](server, from, to)));
  return { members, relations };
}

function canUseDiscover({ user, profile }) {
  return user.status === 'active' && ['pending', 'verified'].includes(profile.verification);
}

async function assertDiscoverEqualsReference(viewer, population) {
  const profiles = await fetchAllProfiles(viewer, '/discovery');
  assert.deepEqual(
    profiles.map(({ userId, age, score, distanceKm }) => ({ userId, age, score, distanceKm })),
    listExpectedCandidates(viewer, population),
  );
  return profiles.length;
}

const SCENARIOS = {
  'around Lyon': {
    today: '2027-02-28',
    latitudes: [45.3, 45.73, 45.75, 45.77, 46],
    longitudes: [4.2, 4.82, 4.85, 4.88, 5.15],
  },
  'across the equator and the antimeridian, on a leap day': {
    today: '2028-02-29',
    latitudes: [-0.4, -0.02, 0, 0.02, 0.2],
    longitudes: [179.6, 179.98, 180, -179.98, -179.8],
  },
  'across the North Pole': {
    today: '2027-03-01',
    latitudes: [89.5, 89.8, 89.98, 90],
    longitudes: [-120, 0, 60, 180],
  },
};

describe('GET /discovery', () => {
  for (const [description, { today, ...area }] of Object.entries(SCENARIOS)) {
    it(`equals the reference implementation ${description}`, async () => {
      server.clock.setTime(`${today}T12:00:00Z`);
      const candidateCounts = [];

      await fc.assert(
        fc.asyncProperty(
          fc.array(createMemberArbitrary(area), {
            minLength: MEMBER_COUNT,
            maxLength: MEMBER_COUNT,
          }),
          relationsArbitrary,
          async (memberAttributes, relations) => {
            const population = { ...(await insertPopulation(memberAttributes, relations)), today };
            const viewers = population.members.filter(canUseDiscover).slice(0, VIEWER_COUNT);
            for (const viewer of viewers) {
              candidateCounts.push(await assertDiscoverEqualsReference(viewer, population));
            }
          },
        ),
        // Shrinking would rebuild the population thousands of times.
        { seed: Date.parse(today), numRuns: 2, unbiased: true, endOnFailure: true },
      );

      assert.ok(Math.max(...candidateCounts) > 20, 'At least one viewer must need a second page');
    });
  }
});
