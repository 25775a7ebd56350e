import { randomUUID } from 'node:crypto';
import { hashSubject } from '../../server/src/features/auth/tokens.js';
import { writeRenditions } from '../../server/src/images/imageFiles.js';
import { insertRow } from './insertRow.js';

/**
 * Inserts an active, verified and approved member, and resolves to `{userId, photoIds}`.
 * `user`, `profile`, `preferences` and each of `photos` hold column values in camelCase. A photo
 * also holds its `renditions`.
 */
export function insertMember(context, { subject, user, profile, preferences, photos }) {
  const userId = randomUUID();
  const now = context.clock.now();
  return context.database.runTransaction(async transaction => {
    await insertRow(transaction, 'users', {
      id: userId,
      authSubject: subject,
      subjectHash: hashSubject(context.config, subject),
      status: 'active',
      termsAcceptedAt: now,
      sensitiveDataConsentedAt: now,
      onboardedAt: now,
      lastActiveOn: now,
      createdAt: now,
      ...user,
    });
    await insertRow(transaction, 'profiles', {
      userId,
      verification: 'verified',
      moderation: 'approved',
      ...profile,
    });
    await insertRow(transaction, 'preferences', { userId, ...preferences });

    const photoIds = [];
    for (const [position, { renditions, ...photo }] of photos.entries()) {
      const id = randomUUID();
      const storageKey = `${userId}/photos/${id}/`;
      await writeRenditions(context.storage, storageKey, renditions);
      await insertRow(transaction, 'photos', {
        id,
        userId,
        storageKey,
        position,
        moderation: 'approved',
        createdAt: now,
        ...photo,
      });
      photoIds.push(id);
    }
    return { userId, photoIds };
  });
}
