import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from './fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
  MATCH_ID,
  MATCHED_USER_ID,
} from './fixtures/chat.js';
import { createProfile } from './fixtures/discovery.js';
import { createQueueItem, QUEUE_COUNTS } from './fixtures/moderation.js';
import { createNotification } from './fixtures/notifications.js';
import { pressControl, renderApp } from './renderApp.jsx';

const MESSAGE = createMessage({ body: 'A private message' });
// The second text is a message in the report fixture.
const MESSAGE_PATTERN = /A private message|I need 400/;
const MATCH = createMatch({ lastMessage: MESSAGE });

const RESPONSES = {
  'GET /matches': createMatchPage([MATCH]),
  [`GET /matches/${MATCH_ID}/messages`]: createMessagePage([MESSAGE]),
  [`GET /profiles/${MATCHED_USER_ID}`]: createProfile({
    userId: MATCHED_USER_ID,
    matchId: MATCH_ID,
    photos: [MATCH.member.photo],
  }),
  'GET /moderation/counts': QUEUE_COUNTS,
  'POST /moderation/photos/claim': { items: [createQueueItem('photos')] },
  'POST /moderation/selfies/claim': { items: [createQueueItem('selfies')] },
  'POST /moderation/reports/claim': { items: [createQueueItem('reports')] },
};

/** Renders the app of a moderator who has a match, a message and an item in three queues. */
export function renderPrivateApp({ responses, ...options } = {}) {
  const account = createAccount({ user: { role: 'moderator' } });
  return renderApp({ account, responses: { ...RESPONSES, ...responses }, ...options });
}

/** Includes the screens beneath the top one, which a transition or a back gesture reveals. */
export function listPhotos(rendition) {
  return screen.queryAllByTestId(`${rendition}-photo`, { includeHiddenElements: true });
}

export function countPrivateElements() {
  const messages = screen.queryAllByText(MESSAGE_PATTERN, { includeHiddenElements: true });
  return listPhotos('clear').length + messages.length;
}

export function waitForPrivateContent() {
  return waitFor(() => expect(countPrivateElements()).toBeGreaterThan(0));
}

export async function openChats() {
  await pressControl(/^Chats/, 'tab');
  await screen.findByRole('heading', { name: 'Chats' });
}

export async function openMyProfile() {
  await pressControl('Profile', 'tab');
  await screen.findByRole('button', { name: 'Moderation' });
}

export async function openPrivacy() {
  await pressControl('Profile', 'tab');
  await pressControl(/^Privacy/);
  await screen.findByRole('heading', { name: 'Who can find me' });
}

export async function openMatch(app) {
  await app.waitForSocket();
  const notification = createNotification({
    type: 'match',
    matchId: MATCH_ID,
    userId: MATCHED_USER_ID,
  });
  app.sockets.emitEvent('notification:new', notification);
  await screen.findByText(/You and Salma liked each other/);
}

export async function openChat(app) {
  await openMatch(app);
  await pressControl('Send message');
  await screen.findByRole('button', { name: 'Salma, view profile' });
}

export async function openMatchedProfile(app) {
  await openChat(app);
  await pressControl('Salma, view profile');
  await screen.findByRole('button', { name: 'Open photo 1 of 1' });
}

export async function openPhotoViewer(app) {
  await openMatchedProfile(app);
  await pressControl('Open photo 1 of 1');
  await screen.findByRole('button', { name: 'Report this photo' });
}

export async function openModerationQueue(tabName) {
  await openMyProfile();
  await pressControl('Moderation');
  await pressControl(new RegExp(`^${tabName}`), 'tab');
}
