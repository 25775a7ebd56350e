import { unpublishProfile } from '../../profile/revisions.js';
import { deleteUnansweredLikes } from './queries.js';

export async function removeReportedProfile(context, transaction, { userId }, input) {
  // A suspension hides the profile by itself, and a reinstatement must show it again.
  if (input.decision === 'suspend') {
    return null;
  }
  await unpublishProfile(context, transaction, userId, input);
  // Those likes were given to the rejected content, such as someone else's photos.
  await deleteUnansweredLikes(transaction, userId);
  return 'profile_rejected';
}
