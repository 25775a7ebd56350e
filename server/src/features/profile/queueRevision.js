import { screenText } from '../screening/screenText.js';
import { insertRevision } from './revisionQueries.js';

/** Adds the moderated fields of `profile` to the moderators' queue, with their screening labels. */
export async function queueRevision({ clock }, transaction, profile) {
  const texts = [profile.firstName, profile.profession, profile.bio];
  const labels = [...new Set(texts.flatMap(text => screenText(text)))];
  await insertRevision(transaction, { ...profile, labels, createdAt: clock.now() });
}
