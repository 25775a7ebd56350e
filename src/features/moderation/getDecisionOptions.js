import { getReportedContentType } from '@wiama/common/reports.js';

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

/** Returns the translation keys and the reasons of each decision on `item`. */
export function getDecisionOptions(queue, item) {
  // On a report, the buttons say what they do to the reported content.
  const contentType = queue === 'reports' ? getReportedContentType(item) : 'submission';
  return {
    approve: { labelKey: `moderation.actions.${contentType}.approve` },
    reject: {
      labelKey: `moderation.actions.${contentType}.reject`,
      messageKey: `moderation.reasonSheet.${contentType === 'profile' ? 'hideProfile' : 'reject'}`,
      reasons: REJECTION_REASONS[queue],
    },
    suspend: {
      labelKey: 'moderation.actions.suspend',
      messageKey: 'moderation.reasonSheet.suspend',
      reasons: SUSPENSION_REASONS,
    },
  };
}
