import { ApiError } from '../../http/ApiError.js';
import { isEligibleViewer } from './queries.js';

const ERROR_CODE_BY_STATUS = {
  onboarding: 'onboarding_required',
  suspended: 'account_suspended',
  deleted: 'unauthorized',
};

/** Throws the reason why `user` cannot use Discover, if there is one. */
export async function requireEligibleViewer(client, user) {
  if (user.status !== 'active') {
    throw new ApiError(
      ERROR_CODE_BY_STATUS[user.status],
      `Discover requires status active, received ${user.status}`,
    );
  }
  if (!(await isEligibleViewer(client, user.id))) {
    throw new ApiError('verification_required', 'Discover requires a pending or verified selfie');
  }
}
