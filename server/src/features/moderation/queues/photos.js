import { applyPhotoDecision } from '../../photos/queries.js';
import { formatMedia } from '../media.js';
import { findPhotoDetails, findPhotoItem } from './queries.js';

async function loadDetails(client, itemIds) {
  const rows = await findPhotoDetails(client, itemIds);
  return rows.map(({ id, position, labels, verifiedSelfieId }) => ({
    id,
    position,
    labels,
    photo: formatMedia(id),
    verifiedSelfie: verifiedSelfieId && formatMedia(verifiedSelfieId),
  }));
}

async function applyDecision(_context, transaction, item, { decision, reason, note }) {
  const isApproved = decision === 'approve';
  await applyPhotoDecision(transaction, { photoId: item.id, isApproved, reason, note });
  return isApproved ? null : 'photo_rejected';
}

export const photoQueue = { findItem: findPhotoItem, loadDetails, applyDecision };
