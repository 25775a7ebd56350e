import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import { createReadyExport, downloadExportEntries } from '../../support/dataExports.js';
import { postSwipe, putSwipe } from '../../support/discoveryRequests.js';
import { requestSharedMessages, shareChat, unshareChat } from '../../support/guardian.js';

const IMAGE_QUERIES = [{}, { rendition: 'clear' }, { size: 'thumbnail' }];

async function getBody(responsePromise) {
  return (await responsePromise).data;
}

function createBodyReader(...paths) {
  return ({ viewer }) => Promise.all(paths.map(path => getBody(viewer.http.get(path))));
}

/** Requests each of the owner's photos and her selfie, in each size. */
function createImageReader(getPath) {
  return ({ viewer, owner, selfieId }) =>
    Promise.all(
      [...owner.photoIds, selfieId].flatMap(id =>
        IMAGE_QUERIES.map(async params => {
          const options = { params, responseType: 'arraybuffer' };
          const { status, data } = await viewer.http.get(getPath(id), options);
          return status === 200 ? data : data.toString();
        }),
      ),
    );
}

async function readExport({ server, viewer }) {
  if (!viewer.userId) {
    return getBody(viewer.http.get('/me/export/file'));
  }
  await createReadyExport(server, viewer);
  return Object.values(await downloadExportEntries(viewer));
}

async function readQueueCount({ viewer }) {
  return (await getBody(viewer.http.get('/moderation/counts'))).photos;
}

/**
 * The routes that can return a profile, a photo or a count of members. Each function requests the
 * scenario's owner as its viewer, and resolves to one or more contents for findDisclosures. They run
 * in this order, so those that change the scenario come last.
 */
export const READER_BY_ROUTE = {
  'GET /me': createBodyReader('/me'),
  'GET /me/export/file': readExport,
  'GET /me/past-matches': createBodyReader('/me/past-matches'),
  'GET /me/unmatch-messages': createBodyReader('/me/unmatch-messages'),
  'GET /blocks': createBodyReader('/blocks'),
  'GET /discovery': createBodyReader('/discovery'),
  'POST /discovery/count': async ({ viewer }) =>
    (await getBody(viewer.http.post('/discovery/count', {}))).candidateCount,
  'POST /discovery/status': async ({ viewer, owner }) => {
    const body = await getBody(viewer.http.post('/discovery/status', { userIds: [owner.userId] }));
    return [body, body.candidates?.length];
  },
  'GET /likes': async ({ viewer }) => {
    const body = await getBody(viewer.http.get('/likes'));
    return [body, body.likeCount];
  },
  'GET /swipes': createBodyReader('/swipes?action=like', '/swipes?action=pass'),
  'GET /profiles/:userId': ({ viewer, owner }) =>
    getBody(viewer.http.get(`/profiles/${owner.userId}`)),
  'GET /photos/:id': createImageReader(id => `/photos/${id}`),
  'GET /matches': createBodyReader('/matches'),
  'GET /guardian/chats': createBodyReader('/guardian/chats'),
  'GET /guardian/chats/:matchId/messages': ({ viewer, matchId }) =>
    getBody(requestSharedMessages(viewer, matchId)),
  'GET /moderation/counts': readQueueCount,
  'GET /moderation/:queue': createBodyReader(
    ...MODERATION_QUEUES.map(queue => `/moderation/${queue}`),
  ),
  'GET /moderation/media/:id': createImageReader(id => `/moderation/media/${id}`),
  'GET /moderation/media/:id/pose': createImageReader(id => `/moderation/media/${id}/pose`),
  'GET /moderation/suspensions': createBodyReader('/moderation/suspensions'),
  'POST /moderation/:queue/claim': ({ viewer }) =>
    getBody(viewer.http.post('/moderation/profiles/claim', {})),
  'PUT /matches/:id/photo-access': ({ viewer, matchId }) =>
    getBody(viewer.http.put(`/matches/${matchId}/photo-access`, { isGranted: true })),
  'PUT /matches/:id/guardian': ({ viewer, matchId }) => getBody(shareChat(viewer, matchId)),
  'DELETE /matches/:id/guardian': ({ viewer, matchId }) => getBody(unshareChat(viewer, matchId)),
  'PUT /swipes/:userId': ({ viewer, owner }) => getBody(putSwipe(viewer, owner, 'like')),
  'POST /swipes': ({ viewer, owner }) => getBody(postSwipe(viewer, owner, 'like')),
};

/** The other routes. A test checks that they disclose nothing about the owner, even to a match. */
export const ROUTES_WITHOUT_PROFILES = [
  'GET /health',
  'GET /legal/operator',
  'GET /legal/:locale/:name',
  'POST /auth/session',
  'POST /auth/refresh',
  'DELETE /auth/session',
  'PATCH /me',
  'DELETE /me',
  'POST /me/export',
  'GET /me/export',
  'PATCH /me/profile',
  'POST /me/profile/revision',
  'DELETE /me/profile/revision',
  'POST /me/onboarding',
  'PATCH /me/preferences',
  'GET /cities',
  'POST /media',
  'PUT /me/photos/order',
  'DELETE /me/photos/:id',
  'DELETE /me/uploads/:clientId',
  'POST /me/selfie-challenge',
  'DELETE /me/face-matching-consent',
  'DELETE /matches/:id',
  'PUT /matches/:id/opened',
  'PUT /me/unmatch-messages/:matchId/seen',
  'GET /matches/:id/messages',
  'PUT /me/guardian',
  'DELETE /me/guardian',
  'POST /me/guardian/invitation',
  'DELETE /me/guardian/invitation',
  'POST /me/guardian/confirmation',
  'POST /guardianships',
  'DELETE /guardianships/:id',
  'PUT /guardian/chats/:matchId/read',
  'PUT /me/push-token',
  'GET /notifications',
  'PUT /notifications/:id/seen',
  'PUT /me/subscription',
  'POST /reports',
  'PATCH /reports/:id',
  'POST /blocks',
  'DELETE /blocks/:userId',
  'GET /me/moderation-decisions',
  'DELETE /moderation/suspensions/:userId',
  'GET /moderation/reports/:id/messages',
  'DELETE /moderation/lease',
  'POST /moderation/:queue/:id/decision',
];

/** Every event that a viewer receives is recorded. No row may expect anything of these. */
export const EVENTS_WITHOUT_PROFILES = [
  'account:changed',
  'checksum:get',
  'guardian:changed',
  'likes:changed',
  'match:ended',
  'member:hidden',
  'message:new',
  'message:read',
  'message:send',
  'message:updated',
  'notification:new',
  'reaction:set',
  'swipe:changed',
  'typing:start',
  'typing:stop',
];
