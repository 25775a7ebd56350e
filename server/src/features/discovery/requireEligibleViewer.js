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
      `user.status must be active, received ${user.status}`,
    );
  }
  if (!(await isEligibleViewer(client, user.id))) {
    throw new ApiError('verification_required', 'profile.verification must be pending or verified');
  }
}
