import { object } from 'yup';
import { COUNTRY_CODES } from '../countryCodes.js';
import { EDUCATIONS, FAMILY_STATUSES, PRACTICE_LEVELS } from '../enums.js';
import { LANGUAGE_CODES } from '../languageCodes.js';
import {
  MAX_AGE,
  MAX_DISTANCE_KM,
  MAX_EXCLUSION_FILTER_COUNT,
  MIN_AGE,
  MIN_DISTANCE_KM,
} from '../limits.js';
import { EXCLUSION_FILTERS } from '../marriagePlans.js';
import {
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createSetSchema,
} from './fields.js';

export const MAX_FILTER_VALUE_COUNT = 20;

/** The Premium part of the preferences, as every free member has it. */
export const CLEARED_ADVANCED_FILTERS = {
  practiceLevels: [],
  familyStatuses: [],
  origins: [],
  languages: [],
  educations: [],
  useSoftFilters: false,
};

/** The preferences of a new account. */
export const DEFAULT_PREFERENCES = {
  ageMin: MIN_AGE,
  ageMax: MAX_AGE,
  maxDistanceKm: 50,
  exclusionFilters: [],
  ...CLEARED_ADVANCED_FILTERS,
};

function createFilterSchema(valueSchema) {
  return createSetSchema(valueSchema, MAX_FILTER_VALUE_COUNT);
}

export const exclusionFiltersSchema = createSetSchema(
  createEnumSchema(EXCLUSION_FILTERS),
  MAX_EXCLUSION_FILTER_COUNT,
);

export const preferenceChangesSchema = object({
  ageMin: createIntegerSchema(MIN_AGE, MAX_AGE),
  ageMax: createIntegerSchema(MIN_AGE, MAX_AGE),
  maxDistanceKm: createIntegerSchema(MIN_DISTANCE_KM, MAX_DISTANCE_KM),
  exclusionFilters: exclusionFiltersSchema,
  practiceLevels: createFilterSchema(
    createIntegerSchema(PRACTICE_LEVELS[0], PRACTICE_LEVELS.at(-1)),
  ),
  familyStatuses: createFilterSchema(createEnumSchema(FAMILY_STATUSES)),
  origins: createFilterSchema(createEnumSchema(COUNTRY_CODES)),
  languages: createFilterSchema(createEnumSchema(LANGUAGE_CODES)),
  educations: createFilterSchema(createEnumSchema(EDUCATIONS)),
  useSoftFilters: createBooleanSchema(),
});
