import { getReportedContentType } from '@wiama/common/reports.js';
import { getReviewedAnswers } from '@wiama/common/reviewedAnswers.js';

const REJECTION_REASONS = {
  photos: [
    'no_face',
    'low_quality',
    'inappropriate',
    'identity_mismatch',
    'contact_details',
    'underage',
    'other',
  ],
  profiles: ['contact_details', 'inappropriate', 'scam', 'identity_mismatch', 'underage', 'other'],
  selfies: ['identity_mismatch', 'no_face', 'low_quality', 'inappropriate', 'underage', 'other'],
  reports: ['inappropriate', 'harassment', 'scam', 'identity_mismatch', 'contact_details', 'other'],
};

const SUSPENSION_REASONS = [
  'harassment',
  'scam',
  'inappropriate',
  'identity_mismatch',
  'underage',
  'other',
];

function listAnsweredFields(values, previousValues = {}) {
  const previousAnswers = getReviewedAnswers(previousValues);
  return Object.entries(getReviewedAnswers(values))
    .filter(([field, answer]) => answer && answer !== previousAnswers[field])
    .map(([field]) => field);
}

/** Returns the `fields` that a rejection of `item` can name, and those selected at first. */
function getFieldOptions(item) {
  const { queue, submitted, approved, hiddenProfile } = item;
  if (queue === 'reports' && getReportedContentType(item) === 'profile') {
    const fields = ['photos', ...listAnsweredFields(item.snapshot.profile)];
    return { fields, selectedFields: item.reason === 'fake' ? ['photos'] : [] };
  }
  if (hiddenProfile) {
    const fields = ['photos', ...listAnsweredFields(submitted)];
    const selectedFields = fields.filter(field => hiddenProfile.rejectedFields.includes(field));
    return { fields, selectedFields };
  }
  if (queue === 'profiles') {
    const fields = listAnsweredFields(submitted, approved ?? {});
    return { fields, selectedFields: fields.length === 1 ? fields : [] };
  }
  return {};
}

/** Returns the translation keys, the reasons and the fields of each decision on `item`. */
export function getDecisionOptions(item) {
  const isReport = item.queue === 'reports';
  // On a report, the buttons say what they do to the reported content.
  const contentType = isReport ? getReportedContentType(item) : 'submission';
  return {
    approve: {
      labelKey: `moderation.actions.${contentType}.approve`,
      iconName: isReport ? undefined : 'checkmark',
    },
    reject: {
      labelKey: `moderation.actions.${contentType}.reject`,
      messageKey: `moderation.reasonSheet.${contentType === 'profile' ? 'hideProfile' : 'reject'}`,
      reasons: REJECTION_REASONS[item.queue],
      ...getFieldOptions(item),
    },
    suspend: {
      labelKey: 'moderation.actions.suspend',
      messageKey: 'moderation.reasonSheet.suspend',
      reasons: SUSPENSION_REASONS,
    },
  };
}
