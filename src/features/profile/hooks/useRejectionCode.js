import { useAccount } from '../../account/api.js';
import { getReviewedAnswers } from '@wiama/common/reviewedAnswers.js';

/** Returns a field's error code while `value` is still the answer that a moderator rejected. */
export function useRejectionCode(field, value) {
  const isRejected = useAccount(
    ({ profile }) =>
      profile.rejectedFields.includes(field) && getReviewedAnswers(profile)[field] === value,
  );
  return isRejected ? 'rejected' : undefined;
}
