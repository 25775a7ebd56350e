import { DEFAULT_PREFERENCES } from '@wiama/common/schemas/preferences.js';
import { OPTIONAL_ANSWERS } from '../../../../test/fixtures/profile.js';
import { addMessage } from '../../support/chat.js';
import {
  createMan,
  createMatch,
  createWoman,
  FIXTURE_RENDITIONS,
  PREMIUM_USER,
} from '../../support/factories.js';

const LYON_CITY_ID = 2996944;

/** Creates a Premium member with `role`, her match, a message from him and his pending photo. */
export async function createScenario(server, role) {
  const [member, partner] = await Promise.all([
    createWoman(server, { user: { role, ...PREMIUM_USER } }),
    createMan(server, { photos: [{}, { moderation: 'pending' }] }),
  ]);
  const matchId = await createMatch(server, member, partner);
  const message = await addMessage(server, partner, matchId);
  return { member, partner, matchId, messageId: message.id };
}

const PROFILE_CHANGES = {
  firstName: 'Salma',
  birthDate: '1997-06-15',
  gender: 'female',
  seekingGender: 'male',
  practiceLevel: 4,
  prayer: 'five_daily',
  diet: 'always_halal',
  marriageTimeline: 'under_1y',
  priorities: ['faith'],
  profession: 'Architecte',
  education: 'master',
  languages: ['fr'],
  origins: ['MA'],
  familyStatus: 'never_married',
  bio: '',
  hasAcceptedTerms: true,
  hasSensitiveDataConsent: true,
};

/** Returns the valid inputs of each route, as corruptRequest takes them. `{}` is no input. */
export function listRouteInputs({ member, partner, matchId, messageId }) {
  const file = FIXTURE_RENDITIONS.clear;
  const [photoId, pendingPhotoId] = partner.photoIds;
  const image = { params: { id: photoId }, query: { rendition: 'blurred' } };
  const partnerParams = { params: { userId: partner.userId } };
  const session = { body: { refreshToken: member.refreshToken } };
  const selfieFields = { challengeId: matchId, isMirrored: 'true', allowFaceMatching: 'true' };
  const report = { context: 'message', refId: messageId, reason: 'scam', note: 'Note' };

  return {
    'GET /health': [{}],
    'GET /legal/operator': [{}],
    'GET /legal/:locale/:name': [{ params: { locale: 'fr', name: 'privacy' } }],
    'POST /auth/session': [{ body: { identityToken: `dev:${member.subject}`, nonce: 'nonce' } }],
    'POST /auth/refresh': [session],
    'DELETE /auth/session': [session],
    'GET /me': [{}],
    'PATCH /me': [
      {
        body: { locale: 'fr', timeZone: 'UTC', isPaused: false, notifications: { matches: true } },
      },
      { body: { isIncognito: true, photoAccessMode: 'manual', requiresFemaleModerator: true } },
    ],
    'DELETE /me': [{}],
    'POST /me/export': [{}],
    'GET /me/export': [{}],
    'GET /me/export/file': [{}],
    'PATCH /me/profile': [
      { body: PROFILE_CHANGES },
      { body: OPTIONAL_ANSWERS },
      { body: { lat: 45.75, lng: 4.85 } },
      { body: { cityId: LYON_CITY_ID } },
    ],
    'POST /me/profile/revision': [{}],
    'DELETE /me/profile/revision': [{}],
    'POST /me/onboarding': [{}],
    'PATCH /me/preferences': [{ body: DEFAULT_PREFERENCES }],
    'GET /cities': [{ query: { query: 'Lyon' } }],
    'POST /media': [
      { form: { mediaType: 'photo', clientId: '1', file } },
      { form: { mediaType: 'selfie', ...selfieFields, frontFile: file, poseFile: file } },
    ],
    'GET /photos/:id': [image, { ...image, query: { size: 'thumbnail' } }],
    'PUT /me/photos/order': [{ body: { photoIds: member.photoIds } }],
    'DELETE /me/photos/:id': [{ params: { id: member.photoIds[0] } }],
    'DELETE /me/uploads/:clientId': [{ params: { clientId: '2' } }],
    'POST /me/selfie-challenge': [{}],
    'DELETE /me/face-matching-consent': [{}],
    'GET /discovery': [{ isPaged: true }],
    'GET /profiles/:userId': [partnerParams],
    'POST /swipes': [{ body: { toUser: partner.userId, action: 'like' } }],
    'PUT /swipes/:userId': [{ ...partnerParams, body: { action: 'like' } }],
    'GET /swipes': [{ query: { action: 'like' }, isPaged: true }],
    'POST /discovery/count': [{ body: DEFAULT_PREFERENCES }],
    'POST /discovery/status': [{ body: { userIds: [partner.userId] } }],
    'GET /likes': [{ query: { sort: 'score' }, isPaged: true }],
    'GET /matches': [{ query: { limit: 500 }, isPaged: true }],
    'DELETE /matches/:id': [{ params: { id: matchId }, body: { unmatchMessageId: 'not_ready' } }],
    'GET /me/unmatch-messages': [{}],
    'PUT /me/unmatch-messages/:matchId/seen': [{ params: { matchId } }],
    'PUT /matches/:id/opened': [{ params: { id: matchId } }],
    'PUT /matches/:id/photo-access': [{ params: { id: matchId }, body: { isGranted: false } }],
    'GET /matches/:id/messages': [
      { params: { id: matchId }, query: { beforeSequence: 2 } },
      { params: { id: matchId }, query: { afterVersion: 0 } },
    ],
    'PUT /me/guardian': [
      { body: { relationship: 'father', phoneNumber: '0639981234', isAddedToNewMatches: true } },
    ],
    'DELETE /me/guardian': [{}],
    'POST /me/guardian/invitation': [{}],
    'DELETE /me/guardian/invitation': [{}],
    'POST /me/guardian/confirmation': [{ body: { guardianshipId: matchId } }],
    'PUT /matches/:id/guardian': [{ params: { id: matchId } }],
    'DELETE /matches/:id/guardian': [{ params: { id: matchId } }],
    'POST /guardianships': [
      { body: { code: 'ABCDE23456', firstName: 'Ahmed', hasAcceptedTerms: true } },
    ],
    'DELETE /guardianships/:id': [{ params: { id: matchId } }],
    'GET /guardian/chats': [{}],
    'GET /guardian/chats/:matchId/messages': [
      { params: { matchId }, query: { beforeSequence: 2 } },
    ],
    'PUT /guardian/chats/:matchId/read': [{ params: { matchId }, body: { upToSequence: 1 } }],
    'PUT /me/push-token': [{ body: { token: 'token' } }],
    'GET /notifications': [{}],
    'PUT /notifications/:id/seen': [{ params: { id: matchId } }],
    'PUT /me/subscription': [{ body: { receipt: 'dev:premium' } }],
    'POST /reports': [{ body: { targetUserId: partner.userId, ...report } }],
    'PATCH /reports/:id': [{ params: { id: matchId }, body: { note: 'Note' } }],
    'GET /me/past-matches': [{ isPaged: true }],
    'GET /blocks': [{ isPaged: true }],
    'POST /blocks': [{ body: { blockedId: partner.userId } }],
    'DELETE /blocks/:userId': [partnerParams],
    'GET /me/moderation-decisions': [{ isPaged: true }],
    'GET /moderation/media/:id': [image],
    'GET /moderation/media/:id/pose': [image],
    'GET /moderation/counts': [{}],
    'GET /moderation/suspensions': [{ isPaged: true }],
    'DELETE /moderation/suspensions/:userId': [partnerParams],
    'GET /moderation/reports/:id/messages': [{ params: { id: matchId }, isPaged: true }],
    'GET /moderation/:queue': [{ params: { queue: 'photos' }, isPaged: true }],
    'POST /moderation/:queue/claim': [
      {
        params: { queue: 'photos' },
        body: { skippedUserIds: [member.userId], currentUserId: partner.userId },
      },
    ],
    'DELETE /moderation/lease': [{}],
    'POST /moderation/:queue/:id/decision': [
      {
        params: { queue: 'photos', id: pendingPhotoId },
        body: { decision: 'reject', reason: 'other', note: 'Note' },
      },
    ],
  };
}

/** Returns the valid payload of each socket event. */
export function listEventPayloads({ matchId, messageId }) {
  return {
    'message:send': {
      matchId,
      body: 'Salam',
      clientId: '1',
      type: 'text',
      replyToId: messageId,
      lastSeenSequence: 1,
    },
    'message:read': { matchId, upToId: messageId },
    'reaction:set': { messageId, emoji: '😊' },
    'typing:start': { matchId },
    'typing:stop': { matchId },
    'checksum:get': { resource: 'matches' },
  };
}
