// The steps that arrange a row of the access table. Each receives the scenario, and may resolve to
// values that replace or extend it, such as its `viewer`.

import { createBlock, putSwipe } from '../../support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createModerator,
  createSwipe,
  PREMIUM_USER,
  signInMember,
} from '../../support/factories.js';
import {
  connectGuardian,
  inviteGuardian,
  postGuardianship,
  shareChat,
  unshareChat,
} from '../../support/guardian.js';
import { postDecision, postReport } from '../../support/moderation.js';
import { postBlock, suspendMember } from '../../support/safety.js';

export const PREMIUM = { user: PREMIUM_USER };
export const MODERATOR = { user: { role: 'moderator' } };

export const addAnonymousCaller = ({ server }) => ({ viewer: { http: server.http } });
export const addOwner = ({ owner }) => ({ viewer: owner });
export const addNewAccount = async ({ server }) => ({ viewer: await signInMember(server) });
export const addFemaleModerator = async ({ server }) => ({ viewer: await createModerator(server) });

export function addMan(attributes) {
  return async ({ server }) => ({ viewer: await createMan(server, attributes) });
}

export async function matchViewer({ server, owner, viewer }) {
  return { matchId: await createMatch(server, owner, viewer) };
}

export async function likeOwner({ server, owner, viewer }) {
  await createSwipe(server, viewer, owner);
}

export async function likeViewer({ server, owner, viewer }) {
  await createSwipe(server, owner, viewer);
}

export async function passOnViewer({ server, owner, viewer }) {
  await createSwipe(server, owner, viewer, 'pass');
}

export async function withdrawLike({ owner, viewer }) {
  await putSwipe(owner, viewer, 'pass');
}

export async function hidePhotos({ owner, matchId }) {
  await owner.http.put(`/matches/${matchId}/photo-access`, { isGranted: false });
}

export async function unmatchViewer({ owner, matchId }) {
  await owner.http.delete(`/matches/${matchId}`, { data: { unmatchMessageId: 'not_ready' } });
}

export async function blockViewer({ owner, viewer }) {
  await postBlock(owner, viewer);
}

export async function blockOwner({ server, owner, viewer }) {
  await createBlock(server, viewer, owner);
}

export async function reportOwner({ owner, viewer }) {
  await postReport(viewer, owner);
}

export async function suspendViewer({ server, viewer }) {
  await suspendMember(server, await createModerator(server), viewer);
  return { viewer: { ...viewer, ...(await signInMember(server, viewer.subject)) } };
}

export async function suspendOwner({ server, selfieId }) {
  const moderator = await createMan(server, { ...MODERATOR, photos: [] });
  await postDecision(moderator, 'selfies', selfieId, { decision: 'suspend' });
}

export async function hideOwnerProfile({ server, owner }) {
  await server.database.executeStatement(
    "UPDATE profiles SET moderation = 'rejected' WHERE user_id = $1",
    [owner.userId],
  );
}

export async function deleteOwner({ owner }) {
  await owner.http.delete('/me');
}

export async function acceptOwnerInvitation({ owner, viewer }) {
  await postGuardianship(viewer, await inviteGuardian(owner));
}

/** Makes the viewer the guardian of the scenario's 'owner' or 'partner', and adds him to their chat. */
export function shareChatOf(memberName) {
  return async ({ [memberName]: member, viewer, matchId }) => {
    await connectGuardian(member, viewer);
    await shareChat(member, matchId);
  };
}

export async function unsharePartnerChat({ partner, matchId }) {
  await unshareChat(partner, matchId);
}

export async function connectViewerGuardian({ server, viewer }) {
  await connectGuardian(viewer, await signInMember(server));
}
