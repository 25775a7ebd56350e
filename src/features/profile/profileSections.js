import { BackgroundFields } from './fields/BackgroundFields.jsx';
import { FaithFields } from './fields/FaithFields.jsx';
import { IdentityFields } from './fields/IdentityFields.jsx';

/** The groups of fields that both onboarding and Edit profile show. */
export const PROFILE_SECTIONS = {
  identity: {
    Fields: IdentityFields,
    fieldNames: ['firstName', 'birthDate', 'gender', 'seekingGender'],
  },
  faith: {
    Fields: FaithFields,
    fieldNames: ['practiceLevel', 'prayer', 'diet', 'marriageTimeline', 'priorities'],
  },
  background: {
    Fields: BackgroundFields,
    fieldNames: ['profession', 'education', 'languages', 'origins', 'familyStatus', 'bio'],
  },
};
