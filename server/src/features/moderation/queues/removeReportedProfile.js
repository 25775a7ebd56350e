import { unpublishProfile } from '../../profile/revisions.js';
import { deleteUnansweredLikes } from './queries.js';

export async function removeReportedProfile(context, transaction, { userId }, input) {
  // A suspension hides the profile by itself, and a reinstatement must show it again.
  if (input.decision === 'suspend') {
    return null;
  }
  await unpublishProfile(context, transaction, userId, input);
  // Otherwise the hidden member could match with their senders, and see their clear photos.
  await deleteUnansweredLikes(transaction, userId);
  return 'profile_rejected';
}
