import { countMarriagePlans, countPrompts } from './answerCounts.js';
import { BackgroundFields } from './fields/BackgroundFields.jsx';
import { FactFields } from './fields/FactFields.jsx';
import { FaithFields } from './fields/FaithFields.jsx';
import { IdentityFields } from './fields/IdentityFields.jsx';
import { MarriagePlanFields } from './fields/MarriagePlanFields.jsx';
import { PromptFields } from './fields/PromptFields.jsx';
import { FACT_FIELDS } from '@wiama/common/enums.js';

/**
 * The groups of fields, in the order of Edit profile. `hasCards` selects the grouped background,
 * `countAnswers(values)` gives the header's counter, and the editor also edits `preferenceNames`.
 */
export const PROFILE_SECTIONS = {
  identity: {
    Fields: IdentityFields,
    fieldNames: ['firstName', 'birthDate', 'gender', 'seekingGender'],
  },
  prompts: {
    Fields: PromptFields,
    fieldNames: ['prompts'],
    countAnswers: countPrompts,
  },
  marriagePlans: {
    Fields: MarriagePlanFields,
    fieldNames: ['marriagePlans'],
    preferenceNames: ['exclusionFilters'],
    hasCards: true,
    countAnswers: countMarriagePlans,
  },
  faith: {
    Fields: FaithFields,
    fieldNames: ['practiceLevel', 'prayer', 'diet', 'marriageTimeline', 'priorities'],
  },
  background: {
    Fields: BackgroundFields,
    fieldNames: ['profession', 'education', 'languages', 'origins', 'familyStatus', 'bio'],
  },
  facts: {
    Fields: FactFields,
    fieldNames: FACT_FIELDS,
  },
};
