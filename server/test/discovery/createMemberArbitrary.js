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
import { EXCLUSION_FILTERS } from '@wiama/common/marriagePlans.js';
import fc from 'fast-check';
import { PREMIUM_USER } from '../support/factories.js';
import { marriagePlansArbitrary } from '../support/marriagePlansArbitrary.js';

const ORIGINS = ['MA', 'DZ', 'SN', 'TR'];
const LANGUAGES = ['fr', 'en', 'ar', 'kab'];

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

/** Generates the attributes of a Premium member who lives at one of the given coordinates. */
export function createMemberArbitrary({ latitudes, longitudes }) {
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
        exclusionFilters: pickFilter(EXCLUSION_FILTERS),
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
