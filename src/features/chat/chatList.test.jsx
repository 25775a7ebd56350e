import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount, createSessionResponse, USER_ID } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import {
  countStoredRecords,
  renderChat,
  renderChatList,
  sendText,
  typeText,
} from '../../../test/renderChat.js';

const EVERY_ELEMENT = { includeHiddenElements: true };

function waitForPersistedAccount() {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(`account:${USER_ID}:queries`)).toContain('Yusuf'),
  );
}

describe('the Chats list', () => {
  it('adds a new match when it is made', async () => {
    const app = await renderChatList({ responses: { 'GET /matches': createMatchPage([]) } });
    await screen.findByText('No matches yet');

    app.sockets.emitEvent('match:new', { match: createMatch() });

    expect(await screen.findByRole('button', { name: 'Salma, new match' })).toBeOnTheScreen();
  });

  it('orders the conversations of every page by their last message', async () => {
    const salma = createMatch({ lastMessage: createMessage() });
    const nour = createMatch({
      id: 'match-2',
      member: { userId: 'user-2', firstName: 'Nour' },
      lastMessage: createMessage({ matchId: 'match-2', createdAt: '2027-01-05T08:00:00.000Z' }),
    });
    const getPage = ({ query }) =>
      query.cursor ? createMatchPage([nour]) : { matches: [salma], nextCursor: 'page-2' };

    await renderChatList({ responses: { 'GET /matches': getPage } });

    const names = await screen.findAllByText(/^(Salma|Nour)$/);
    expect(names.map(name => name.props.children)).toEqual(['Nour', 'Salma']);
  });

  it('counts a message that is broadcast twice as one unread message', async () => {
    const app = await renderChatList();
    await screen.findByText('Salma');

    for (const sequence of [1, 1, 2]) {
      app.sockets.emitEvent('message:new', createMessage({ sequence }));
    }

    await screen.findByLabelText(/^Salma, 2 unread messages, Message 2/);
    expect(screen.getByRole('tab', { name: 'Chats, 2 new' })).toBeOnTheScreen();
  });

  it.each([
    ['blocklisted_term', /^Salma, Warning, May be offensive,/],
    ['link', /^Salma, Warning, Message 1,/],
  ])('previews a message labelled %s with a warning', async (label, expectedLabel) => {
    await renderChatList({ messages: [createMessage({ flagged: true, labels: [label] })] });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('previews a refused message as not sent, also in an unavailable chat', async () => {
    const app = await renderChat();
    app.api.setResponse('GET /matches', createMatchPage([createMatch({ isAvailable: false })]));
    app.sockets.setAck('message:send', createErrorBody('not_found'));
    await sendText('Are you there?');
    await screen.findByRole('button', { name: 'Unmatch, report or block' });

    await pressControl('Back');

    expect(await screen.findByLabelText(/^Salma, Not sent: Are you there\?/)).toBeOnTheScreen();
  });

  it("labels today's message Yesterday after midnight", async () => {
    const now = new Date();
    const messages = [createMessage({ createdAt: now.toISOString() })];
    const app = await renderChatList({ messages });
    await screen.findByText('Message 1');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(addDays(now, 1).getTime());
    registerCleanup(() => clock.mockRestore());

    app.setAppState('active');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  it('shows who is typing', async () => {
    const app = await renderChatList({ messages: [createMessage()] });

    app.sockets.emitEvent('typing:start', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    expect(await screen.findByLabelText(/^Salma, Typing…/)).toBeOnTheScreen();
  });

  it('offers Retry when nothing is cached and the list cannot be loaded', async () => {
    await renderChatList({ responses: { 'GET /matches': createErrorBody('internal_error') } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the cached chats on a cold start without a server', async () => {
    const app = await renderChatList({ messages: [createMessage()] });
    await screen.findByText('Message 1');
    await waitForPersistedAccount();
    app.setOnline(false);
    await app.stopServer();

    await app.restartApp();
    await pressControl('Chats', 'tab');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});

describe('three matches that were made while the app was closed', () => {
  const otherMatches = ['Awa', 'Nour'].map(firstName =>
    createMatch({ id: firstName, member: { userId: firstName, firstName } }),
  );
  const responses = {
    'GET /matches': createMatchPage([createMatch(), ...otherMatches]),
    [`GET /profiles/${MATCHED_USER_ID}`]: createProfile({ userId: MATCHED_USER_ID }),
  };

  it('count in the badge of the Chats tab until each is opened', async () => {
    await renderChat({ responses });

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Chats, 2 new' })).toBeOnTheScreen();
  });

  it('are mentioned on the one Match screen, which opens Chats', async () => {
    const app = await renderApp({ responses });
    await app.waitForSocket();
    const notification = { type: 'match', matchId: MATCH_ID, userId: MATCHED_USER_ID };
    app.sockets.emitEvent('notification:new', createNotification(notification));

    await pressControl('2 more new matches');

    expect(await screen.findByRole('button', { name: 'Nour, new match' })).toBeOnTheScreen();
  });
});

describe('a chat that is opened before it is cached', () => {
  async function openUncachedChat(serverMatches) {
    const app = await renderChatList({ responses: { 'GET /matches': createMatchPage([]) } });
    await screen.findByText('No matches yet');
    app.api.setResponse('GET /matches', createMatchPage(serverMatches));
    app.services.push.pressNotification({ data: { type: 'message', matchId: MATCH_ID } });
  }

  it('is fetched', async () => {
    await openUncachedChat([createMatch()]);

    expect(await screen.findByText('You matched with Salma')).toBeOnTheScreen();
  });

  it('has ended if the server does not list it', async () => {
    await openUncachedChat([]);

    expect(await screen.findByText('This chat has ended')).toBeOnTheScreen();
  });
});

describe('screenshot protection', () => {
  it('is announced in the chat', async () => {
    await renderChat();

    expect(screen.getByText('Screenshot protection is on')).toBeOnTheScreen();
  });

  it('hides the previews when it fails', async () => {
    const screenCapture = {
      preventCapture: jest.fn().mockRejectedValue(new Error('The window is not visible')),
      allowCapture: jest.fn(),
    };

    await renderChatList({ messages: [createMessage()], services: { screenCapture } });

    await screen.findByText('Hidden for now');
    expect(screen.queryAllByText('Message 1', EVERY_ELEMENT)).toHaveLength(0);
  });
});

describe('after a sign-out with a cached message, a pending message and a draft', () => {
  async function signOut() {
    const app = await renderChat({ messages: [createMessage()] });
    app.setOnline(false);
    await sendText('Pending text');
    typeText('Draft text');
    await pressControl('Back');
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });
    await pressControl('Sign out');
    app.setOnline(true);
    await pressControl('Sign in');
    return app;
  }

  async function signInOtherMember(app) {
    const account = createAccount({ user: { id: 'other-user' } });
    app.api.setResponse('POST /auth/session', createSessionResponse(account));
    app.api.setResponse('GET /me', account);
    // A successful synchronisation would delete leftover chats, and so hide them from this test.
    app.api.setResponse('GET /matches', createErrorBody('internal_error'));
    await pressControl('Continue with my account');
    await pressControl('Chats', 'tab');
    await app.waitForSocket();
    await screen.findByRole('button', { name: 'Retry' });
  }

  it('the next member sees and sends none of them', async () => {
    const app = await signOut();

    await signInOtherMember(app);

    expect(screen.queryAllByText(/Salma|Message 1| text$/, EVERY_ELEMENT)).toHaveLength(0);
    expect(app.sockets.getPayloads('message:send')).toEqual([]);
  });

  it("the first member's database is empty", async () => {
    const app = await signOut();

    await signInOtherMember(app);

    expect(await countStoredRecords(app)).toBe(0);
  });
});
