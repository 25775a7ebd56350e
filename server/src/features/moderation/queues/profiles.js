import { applyRevisionDecision } from '../../profile/revisions.js';
import { formatMedia } from '../media.js';
import { findHiddenProfiles, findRevisionDetails, findRevisionItem } from './queries.js';

function formatHiddenProfile({ revisionId, photos, verifiedSelfieId, ...grounds }) {
  return {
    ...grounds,
    photos: photos.map(({ id, isNew }) => ({ ...formatMedia(id), isNew })),
    verifiedSelfie: verifiedSelfieId && formatMedia(verifiedSelfieId),
  };
}

async function loadDetails(client, itemIds) {
  const [revisions, hiddenProfiles] = await Promise.all([
    findRevisionDetails(client, itemIds),
    findHiddenProfiles(client, itemIds),
  ]);
  return revisions.map(revision => {
    const hiddenProfile = hiddenProfiles.find(({ revisionId }) => revisionId === revision.id);
    return {
      ...revision,
      hiddenProfile: hiddenProfile ? formatHiddenProfile(hiddenProfile) : null,
    };
  });
}

async function applyDecision(_context, transaction, item, input) {
  const isApproved = input.decision === 'approve';
  await applyRevisionDecision(transaction, { ...input, revisionId: item.id, isApproved });
  return isApproved ? 'profile_approved' : 'profile_rejected';
}

export const profileQueue = { findItem: findRevisionItem, loadDetails, applyDecision };
