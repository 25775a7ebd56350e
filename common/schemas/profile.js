import { isExists } from 'date-fns/isExists';
import { number, object, string } from 'yup';
import { calculateAge } from '../age.js';
import { COUNTRY_CODES } from '../countryCodes.js';
import {
  DIETS,
  EDUCATIONS,
  FAMILY_STATUSES,
  GENDERS,
  MARRIAGE_TIMELINES,
  PRACTICE_LEVELS,
  PRAYERS,
  PRIORITIES,
} from '../enums.js';
import { LANGUAGE_CODES } from '../languageCodes.js';
import {
  MAX_AGE,
  MAX_BIO_LENGTH,
  MAX_FIRST_NAME_LENGTH,
  MAX_LANGUAGE_COUNT,
  MAX_ORIGIN_COUNT,
  MAX_PRIORITY_COUNT,
  MAX_PROFESSION_LENGTH,
  MIN_AGE,
} from '../limits.js';
import {
  createBooleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createSetSchema,
  createTextSchema,
} from './fields.js';
import { FACT_SCHEMAS, marriagePlansSchema, promptsSchema } from './optionalAnswers.js';
import { exclusionFiltersSchema } from './preferences.js';

export const MIN_CITY_QUERY_LENGTH = 2;
export const MAX_CITY_QUERY_LENGTH = 100;

const MAX_CITY_ID = 2 ** 31 - 1;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SINGLE_LINE_PATTERN = /^[^\n]*$/;
const LETTER_PATTERN = /\p{L}/u;

function createSingleLineSchema(maxLength) {
  return createTextSchema(maxLength)
    .required('required')
    .matches(SINGLE_LINE_PATTERN, 'invalid_characters')
    .matches(LETTER_PATTERN, { message: 'invalid', excludeEmptyString: true });
}

function padDateParts(date) {
  return typeof date === 'string' ? date.replace(/-(\d)\b/g, '-0$1') : date;
}

function findBirthDateError(birthDate, today) {
  if (!DATE_PATTERN.test(birthDate)) {
    return 'incomplete_date';
  }
  const [year, month, day] = birthDate.split('-').map(Number);
  if (!isExists(year, month - 1, day)) {
    return 'invalid_date';
  }
  const age = calculateAge(birthDate, today);
  if (age < MIN_AGE) {
    return 'under_age';
  }
  return age > MAX_AGE ? 'out_of_range' : null;
}

function testBirthDate(birthDate, { options, createError }) {
  const errorCode = birthDate && findBirthDateError(birthDate, options.context.today);
  return errorCode ? createError({ message: errorCode }) : true;
}

function createAgreementSchema() {
  return createBooleanSchema().required('must_accept').isTrue('must_accept');
}

function createCoordinateSchema(limit, pairedField) {
  return number()
    .typeError('invalid')
    .nonNullable('required')
    .min(-limit, 'out_of_range')
    .max(limit, 'out_of_range')
    .test(
      'pair',
      'required',
      (value, { parent }) => value !== undefined || parent[pairedField] === undefined,
    );
}

/** The answers of a complete profile. Its context is `{today}`, the member's date as YYYY-MM-DD. */
export const profileSchema = object({
  firstName: createSingleLineSchema(MAX_FIRST_NAME_LENGTH),
  birthDate: string()
    .transform(padDateParts)
    .typeError('invalid')
    .required('required')
    .test('birthDate', testBirthDate),
  gender: createEnumSchema(GENDERS).required('required'),
  seekingGender: createEnumSchema(GENDERS).required('required'),
  practiceLevel: createIntegerSchema(1, PRACTICE_LEVELS.length).required('required'),
  prayer: createEnumSchema(PRAYERS).required('required'),
  diet: createEnumSchema(DIETS).required('required'),
  marriageTimeline: createEnumSchema(MARRIAGE_TIMELINES).required('required'),
  priorities: createSetSchema(createEnumSchema(PRIORITIES), MAX_PRIORITY_COUNT).min(1, 'too_few'),
  profession: createSingleLineSchema(MAX_PROFESSION_LENGTH),
  education: createEnumSchema(EDUCATIONS).required('required'),
  languages: createSetSchema(createEnumSchema(LANGUAGE_CODES), MAX_LANGUAGE_COUNT).min(
    1,
    'too_few',
  ),
  origins: createSetSchema(createEnumSchema(COUNTRY_CODES), MAX_ORIGIN_COUNT),
  familyStatus: createEnumSchema(FAMILY_STATUSES).required('required'),
  bio: createTextSchema(MAX_BIO_LENGTH),
  prompts: promptsSchema,
  marriagePlans: marriagePlansSchema,
  // A preference whose meaning depends on marriagePlans, so one transaction saves both.
  exclusionFilters: exclusionFiltersSchema,
  ...FACT_SCHEMAS,
  hasAcceptedTerms: createAgreementSchema(),
  hasSensitiveDataConsent: createAgreementSchema(),
});

/** The body of PATCH /me/profile. The location is either `lat` and `lng`, or `cityId`. */
export const profileChangesSchema = profileSchema.partial().shape({
  lat: createCoordinateSchema(90, 'lng'),
  lng: createCoordinateSchema(180, 'lat'),
  cityId: createIntegerSchema(1, MAX_CITY_ID).test(
    'exclusive',
    'invalid',
    (cityId, { parent }) => cityId === undefined || parent.lat === undefined,
  ),
});

export const citySearchSchema = object({
  query: createTextSchema(MAX_CITY_QUERY_LENGTH).required('required'),
});
