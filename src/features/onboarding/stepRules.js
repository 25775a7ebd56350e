import { PROFILE_SECTIONS } from '../profile/profileSections.js';

/** The fields that each step saves, named as POST /me/onboarding reports them when missing. */
export const FIELD_NAMES_BY_STEP = {
  identity: [...PROFILE_SECTIONS.identity.fieldNames, 'hasAcceptedTerms'],
  faith: [...PROFILE_SECTIONS.faith.fieldNames, 'hasSensitiveDataConsent'],
  background: [...PROFILE_SECTIONS.background.fieldNames, 'prompts'],
  photos: ['photos'],
  location: ['location'],
  preferences: [],
};

export const STEP_NAMES = Object.keys(FIELD_NAMES_BY_STEP);

/** Returns the first step that `account` has not saved. A step saves all its fields at once. */
export function findFirstUnsavedStep({ profile, photos }) {
  const isSavedByStep = {
    identity: profile.hasAcceptedTerms,
    faith: profile.hasSensitiveDataConsent,
    background: profile.profession !== null,
    photos: photos.length > 0,
    location: profile.city !== null,
  };
  return STEP_NAMES.find(stepName => !isSavedByStep[stepName]);
}

/** Returns the first step that saves one of `fieldNames`. */
export function findStepOfFields(fieldNames) {
  return STEP_NAMES.find(stepName =>
    FIELD_NAMES_BY_STEP[stepName].some(fieldName => fieldNames.includes(fieldName)),
  );
}
