import { profileSchema } from '@wiama/common/schemas/profile.js';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { findOwnPhotos } from '../photos/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { activateUser, findOwnProfile } from './queries.js';
import { queueRevision } from './revisions.js';

function listMissingFields({ profile, photos, today }) {
  const missingFields = Object.entries(profileSchema.fields)
    .filter(([field, schema]) => !schema.isValidSync(profile[field], { context: { today } }))
    .map(([field]) => field);
  if (photos.length === 0) {
    missingFields.push('photos');
  }
  if (profile.city === null) {
    missingFields.push('location');
  }
  return missingFields;
}

/** Activates `user` and queues the first revision. A repeated call changes nothing. */
export async function completeOnboarding(context, user) {
  const now = context.clock.now();
  await runWithUserLocks(context.database, [user.id], async transaction => {
    const profile = await findOwnProfile(transaction, user.id);
    const photos = await findOwnPhotos(transaction, user.id);
    const today = formatLocalDate(now, user.timeZone);
    const missingFields = listMissingFields({ profile, photos, today });
    if (missingFields.length > 0) {
      throw new ApiError(
        'onboarding_incomplete',
        `Missing fields: ${missingFields.join(', ')}`,
        Object.fromEntries(missingFields.map(field => [field, 'required'])),
      );
    }
    if (await activateUser(transaction, user.id, now)) {
      await queueRevision(context, transaction, profile);
      emitAccountChanged(context, transaction, user.id);
    }
  });
}
