import { ApiError } from '../../http/ApiError.js';

/** The fields that reveal religion or origins. */
const SENSITIVE_FIELDS = [
  'practiceLevel',
  'prayer',
  'diet',
  'priorities',
  'origins',
  'prompts',
  'tradition',
  'isConvert',
  'headCovering',
];

export function requireConsent(changes, { hasSensitiveDataConsent }) {
  const sensitiveFields = SENSITIVE_FIELDS.filter(field => field in changes);
  if (sensitiveFields.length > 0 && !hasSensitiveDataConsent) {
    throw new ApiError(
      'consent_required',
      `hasSensitiveDataConsent must be true to save ${sensitiveFields.join(', ')}`,
      { hasSensitiveDataConsent: 'must_accept' },
    );
  }
}

/** Throws if `changes` contradict the rest of `changedProfile`. The error names a changed field. */
export function requireConsistentFacts(changes, changedProfile) {
  const { gender, familyStatus, childrenStatus } = changedProfile;
  if (changes.headCovering && gender !== 'female') {
    throw new ApiError('validation_failed', 'headCovering must be null unless gender is female', {
      headCovering: 'invalid',
    });
  }
  if (familyStatus === 'with_children' && childrenStatus === 'none') {
    throw new ApiError(
      'validation_failed',
      'childrenStatus cannot be none while familyStatus is with_children',
      'childrenStatus' in changes
        ? { childrenStatus: 'contradicts_family_status' }
        : { familyStatus: 'contradicts_children_status' },
    );
  }
}
