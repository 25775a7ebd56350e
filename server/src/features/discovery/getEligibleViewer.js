import { ApiError } from '../../http/ApiError.js';
import { findViewer } from './queries.js';

const ERROR_CODE_BY_STATUS = {
  onboarding: 'onboarding_required',
  suspended: 'account_suspended',
  deleted: 'unauthorized',
};

/** Resolves to the result of findViewer, or throws the reason why `user` cannot use Discover. */
export async function getEligibleViewer(client, user) {
  if (user.status !== 'active') {
    throw new ApiError(
      ERROR_CODE_BY_STATUS[user.status],
      `Discover requires status active, received ${user.status}`,
    );
  }
  const viewer = await findViewer(client, user.id);
  if (!viewer.isEligible) {
    throw new ApiError('verification_required', 'Discover requires a pending or verified selfie');
  }
  return viewer;
}
