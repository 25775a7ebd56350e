import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { MATCH_ID } from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import {
  createGuardian,
  createSharedPage,
  GUARDIANSHIP,
  GUARDIANSHIP_ID,
  SHARED_CHAT,
  SUITOR_ID,
} from '../../../test/fixtures/guardian.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { countStoredRecords } from '../../../test/renderChat.js';
import { i18n } from '../../i18n/i18n.js';

const MESSAGES_ROUTE = `GET /guardian/chats/${MATCH_ID}/messages`;
const READ_ROUTE = `PUT /guardian/chats/${MATCH_ID}/read`;

function createGuardianAccount({ status = 'onboarding', guardianships = [GUARDIANSHIP] } = {}) {
  return createAccount({ user: { status, isGuardian: true }, guardianships });
}

async function renderFamily({ responses, ...options } = {}) {
  const app = await renderApp({
    account: createGuardianAccount(),
    responses: {
      'GET /guardian/chats': { chats: [SHARED_CHAT] },
      [MESSAGES_ROUTE]: createSharedPage([1]),
      [READ_ROUTE]: {},
      ...responses,
    },
    ...options,
  });
  await app.waitForSocket();
  return app;
}

async function renderSharedChat() {
  const app = await renderFamily();
  await pressControl(/^With Idris, 31/);
  await screen.findByText('Message 1');
  return app;
}

function emitChange(app, response) {
  app.api.setResponse(MESSAGES_ROUTE, response);
  app.sockets.emitEvent('guardian:changed', { matchId: MATCH_ID });
}

describe('The code form', () => {
  it('keeps only the code of a pasted invitation', async () => {
    await renderFamily();
    await pressControl('Enter an invitation code');
    const text = i18n.t('guardian.invitation.text', {
      code: 'ABCDE-23456',
      day: 'Friday',
      time: '18:30',
    });

    fireEvent.changeText(await screen.findByLabelText(/^Code/), text);

    expect(screen.getByLabelText(/^Code/)).toHaveDisplayValue('ABCDE-23456');
  });

  it('opens Family for a member who starts from Settings', async () => {
    const pendingAccount = createGuardianAccount({
      status: 'active',
      guardianships: [{ id: GUARDIANSHIP_ID, member: null }],
    });
    const app = await renderApp({ responses: { 'POST /guardianships': pendingAccount } });
    await pressControl(/^Profile/, 'tab');
    await pressControl('Settings');
    await pressControl(/^I’m here as a wali/);
    fireEvent.changeText(await screen.findByLabelText(/^Code/), 'abcde23456');
    app.api.setResponse('GET /me', pendingAccount);

    await pressControl('Accept the invitation');

    expect(await screen.findByText('Code accepted')).toBeOnTheScreen();
  });
});

describe('Family', () => {
  it("is a button with the unread count in a member's Chats", async () => {
    const responses = { 'GET /guardian/chats': { chats: [{ ...SHARED_CHAT, unreadCount: 2 }] } };
    await renderFamily({ account: createGuardianAccount({ status: 'active' }), responses });

    await pressControl(/^Chats/, 'tab');

    expect(await screen.findByRole('button', { name: /^Family, 2/ })).toBeOnTheScreen();
  });

  it('offers notifications while he waits for the confirmation', async () => {
    const account = createGuardianAccount({ guardianships: [{ ...GUARDIANSHIP, member: null }] });
    const push = { ...createFakePush(), hasPermission: async () => false };

    await renderFamily({ account, services: { push } });

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('stays the first screen after he leaves his last member', async () => {
    const account = createGuardianAccount({ guardianships: [] });
    const app = await renderFamily({
      responses: { [`DELETE /guardianships/${GUARDIANSHIP_ID}`]: account },
    });
    await pressControl('Settings');
    await pressControl('Stop being Salma’s wali');
    app.api.setResponse('GET /me', account);

    await pressControl('Leave');
    await pressControl('Back');

    expect(await screen.findByText('Nobody here at the moment')).toBeOnTheScreen();
  });
});

describe("A guardian's notification", () => {
  async function pressNotification(options) {
    const push = createFakePush();
    const app = await renderFamily({ ...options, services: { push } });
    const notification = createNotification({ type: 'guardian_message', matchId: MATCH_ID });
    app.sockets.emitEvent('notification:new', notification);
    await waitFor(() => expect(push.store.getState().notifications).toHaveLength(1));
    act(() => push.pressNotification(push.store.getState().notifications[0]));
  }

  it.each(['onboarding', 'active'])('opens the shared chat with status %s', async status => {
    await pressNotification({ account: createGuardianAccount({ status }) });

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('offers Back to Family to a member once access has ended', async () => {
    await pressNotification({
      account: createGuardianAccount({ status: 'active' }),
      responses: { [MESSAGES_ROUTE]: createErrorBody('not_found') },
    });

    await pressControl('Back to Family');

    expect(await screen.findByText('Chats shared with you')).toBeOnTheScreen();
  });
});

describe('A shared chat', () => {
  it('shows a new message and marks it as read for the guardian', async () => {
    const app = await renderSharedChat();

    emitChange(app, createSharedPage([1, 2]));

    await screen.findByText('Message 2');
    await waitFor(() => expect(app.api.getRequests(READ_ROUTE)).toHaveLength(1));
    expect(app.api.getRequests(READ_ROUTE)[0].body).toEqual({ upToSequence: 2 });
  });

  it('stores no message on the phone', async () => {
    const app = await renderSharedChat();

    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(storedValues)).not.toContain('Message 1');
    expect(await countStoredRecords(app)).toBe(0);
  });

  it('shows a notice when loading new messages fails', async () => {
    const app = await renderSharedChat();

    emitChange(app, createErrorBody('internal_error'));

    expect(await screen.findByText('New messages couldn’t be loaded.')).toBeOnTheScreen();
  });

  it('leaves the screen, with its open menu, when access ends', async () => {
    const app = await renderSharedChat();
    await pressControl('Idris, Message 1');

    emitChange(app, createErrorBody('not_found'));

    await screen.findByText('This chat is no longer shared');
    expect(screen.queryByText('Message 1', { includeHiddenElements: true })).toBeNull();
  });

  it('leaves the screen while the phone is offline', async () => {
    const app = await renderSharedChat();

    app.setOnline(false);

    await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull());
  });

  it('does not offer to call his own number', async () => {
    const app = await renderSharedChat();
    const { relationship, phoneNumber } = createGuardian();
    const page = createSharedPage([1]);
    Object.assign(page.messages[0], {
      senderId: SHARED_CHAT.member.userId,
      type: 'guardian_contact',
      guardian: { relationship, phoneNumber },
    });

    emitChange(app, page);

    await screen.findByText(phoneNumber);
    expect(screen.queryByText('Call')).toBeNull();
  });

  it('opens a profile without comparing it with a guardian who is a member', async () => {
    await renderFamily({
      account: createGuardianAccount({ status: 'active' }),
      responses: { [`GET /profiles/${SUITOR_ID}`]: createProfile({ userId: SUITOR_ID }) },
    });
    await pressControl(/^Chats/, 'tab');
    await pressControl(/^Family/);
    await pressControl(/^With Idris, 31/);

    await pressControl(/See Idris’s profile/);

    expect(await screen.findByText(/^Pharmacist\s·/)).not.toHaveTextContent(/km/);
    expect(screen.queryByText(/90/)).toBeNull();
    expect(screen.queryAllByLabelText(/like you$/).length).toBe(0);
  });

  it('keeps a report in progress when access ends', async () => {
    const app = await renderSharedChat();
    app.api.setResponse('POST /reports', { id: 'report-1' });
    await pressControl('Idris, Message 1');
    await pressControl('Report this message');
    emitChange(app, createErrorBody('not_found'));
    await screen.findByText('This chat is no longer shared', { includeHiddenElements: true });

    await pressControl('Harassment');

    await screen.findByText(/^A moderator will review it/);
    expect(app.api.getRequests('POST /reports')[0].body).toMatchObject({
      targetUserId: SUITOR_ID,
      refId: 'message-1',
    });
  });
});
