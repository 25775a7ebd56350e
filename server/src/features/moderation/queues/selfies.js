import { applySelfieDecision } from '../../verification/decisions.js';
import { formatMedia, formatPoseFrame } from '../media.js';
import { findSelfieDetails, findSelfieItem } from './queries.js';

async function loadDetails(client, itemIds) {
  const rows = await findSelfieDetails(client, itemIds);
  return rows.map(({ photoIds, ...selfie }) => ({
    ...selfie,
    frontFrame: formatMedia(selfie.id),
    poseFrame: formatPoseFrame(selfie.id),
    photos: photoIds.map(formatMedia),
  }));
}

async function applyDecision(_context, transaction, item, { decision, reason, note }) {
  const isApproved = decision === 'approve';
  await applySelfieDecision(transaction, { selfieId: item.id, isApproved, reason, note });
  return isApproved ? 'selfie_verified' : 'selfie_rejected';
}

export const selfieQueue = { findItem: findSelfieItem, loadDetails, applyDecision };
