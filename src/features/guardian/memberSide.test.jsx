import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakePush } from '../../../dev/fakePush.js';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMessage } from '../../../test/fixtures/chat.js';
import {
  CHAT_GUARDIAN,
  createGuardian,
  GUARDIANSHIP_ID,
  INVITATION,
} from '../../../test/fixtures/guardian.js';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { MESSAGES_ROUTE, renderChat, sendText, typeText } from '../../../test/renderChat.js';
import { i18n } from '../../i18n/i18n.js';
import { translateGuardianText } from '../chat/guardianDisplay.js';

const ACCOUNT = createAccount({ guardian: createGuardian() });
const NOTICE_FIELDS = { type: 'guardian_added', guardian: { relationship: 'father' } };

async function renderMyGuardian(guardian, responses) {
  const app = await renderApp({ account: createAccount({ guardian }), responses });
  await pressControl(/^Profile/, 'tab');
  await pressControl('My wali');
  return app;
}

async function waitForPayload(app, eventName) {
  await waitFor(() => expect(app.sockets.getPayloads(eventName)).toHaveLength(1));
  return app.sockets.getPayloads(eventName)[0];
}

describe('translateGuardianText', () => {
  it.each([
    ['father', 'Salma', 'Le père de Salma'],
    ['uncle', 'Inès', 'L’oncle d’Inès'],
    ['sister', undefined, 'Votre sœur'],
    ['grandfather', 'Salma', 'Le wali de Salma'],
  ])('names the %s of %s in French', (relationship, memberName, expectedText) => {
    const text = translateGuardianText(i18n.getFixedT('fr'), 'guardian.name', {
      relationship,
      memberName,
    });

    expect(text).toBe(expectedText);
  });
});

describe('My wali', () => {
  it("shows the server's refusal of a number beside its field", async () => {
    const refusal = createErrorBody('validation_failed', { phoneNumber: 'premium_rate_number' });
    await renderMyGuardian(createGuardian(), { 'PUT /me/guardian': refusal });
    await pressControl('Edit details');
    fireEvent.changeText(await screen.findByLabelText(/^Phone number/), '08 99 12 34 56');

    await pressControl('Save');

    expect(await screen.findByText('Premium-rate numbers can’t be shared.')).toBeOnTheScreen();
  });

  it('shares the same code after a restart', async () => {
    const guardian = createGuardian({ guardianship: null });
    const app = await renderMyGuardian(guardian, { 'POST /me/guardian/invitation': INVITATION });
    await screen.findByText('Not connected');
    const invitedGuardian = { ...guardian, invitationExpiresAt: INVITATION.expiresAt };
    app.api.setResponse('GET /me', () =>
      createAccount({
        guardian:
          app.api.getRequests('POST /me/guardian/invitation').length > 0
            ? invitedGuardian
            : guardian,
      }),
    );
    await pressControl('Create an invitation');
    await screen.findByText('ABCDE-23456');
    await app.restartApp();
    await pressControl(/^Profile/, 'tab');
    await pressControl('My wali');

    await pressControl('Send the invitation');

    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/ABCDE-23456$/),
    );
  });

  it('shows an error instead of an empty list of shared chats when loading fails', async () => {
    await renderMyGuardian(createGuardian(), { 'GET /matches': createErrorBody('internal_error') });

    await pressControl(/^Chats he can read/);

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
  });

  it('opens from the notification of a request', async () => {
    const push = createFakePush();
    const app = await renderApp({ account: ACCOUNT, services: { push } });
    await app.waitForSocket();
    app.sockets.emitEvent('notification:new', createNotification({ type: 'guardian_request' }));
    await waitFor(() => expect(push.store.getState().notifications).toHaveLength(1));

    act(() => push.pressNotification(push.store.getState().notifications[0]));

    expect(await screen.findByText('You stay in control')).toBeOnTheScreen();
  });

  it('confirms the request that is on screen', async () => {
    const guardianship = { id: GUARDIANSHIP_ID, firstName: 'Ahmed', isConfirmed: false };
    const route = 'POST /me/guardian/confirmation';
    const app = await renderMyGuardian(createGuardian({ guardianship }), { [route]: ACCOUNT });

    await pressControl('Yes, confirm');

    await waitFor(() => expect(app.api.getRequests(route)).toHaveLength(1));
    expect(app.api.getRequests(route)[0].body).toEqual({ guardianshipId: GUARDIANSHIP_ID });
  });
});

describe('A chat with a guardian', () => {
  it('keeps its opening questions under a lone notice, which it marks as read', async () => {
    const lastMessage = createMessage(NOTICE_FIELDS);

    const app = await renderChat({
      match: { lastMessage, unreadCount: 1, guardians: [CHAT_GUARDIAN] },
    });

    expect(await screen.findByText(/^Salma’s father has joined/)).toBeOnTheScreen();
    expect(screen.getByText(i18n.t('chat.openers.message'))).toBeOnTheScreen();
    expect((await waitForPayload(app, 'message:read')).upToId).toBe(lastMessage.id);
  });

  it('sends the last sequence that the phone has', async () => {
    const app = await renderChat({ messages: [createMessage(), createMessage({ sequence: 2 })] });

    await sendText('Salam');

    expect((await waitForPayload(app, 'message:send')).lastSeenSequence).toBe(2);
  });

  it('does not count a message that arrived after a missed event', async () => {
    const app = await renderChat({ messages: [createMessage()] });
    app.api.setResponse(MESSAGES_ROUTE, withholdResponse);
    app.sockets.emitEvent('message:new', createMessage({ sequence: 3 }));
    await screen.findByLabelText(/^Salma, Message 3/);

    await sendText('Salam');

    expect((await waitForPayload(app, 'message:send')).lastSeenSequence).toBe(1);
  });

  it('marks a message that the guardian does not get', async () => {
    const messages = [
      createMessage(NOTICE_FIELDS),
      createMessage({ sequence: 2, lastSeenSequence: 0 }),
      createMessage({ sequence: 3, lastSeenSequence: 2 }),
    ];

    await renderChat({ messages, match: { guardians: [CHAT_GUARDIAN] } });

    expect(screen.getAllByText(/^Written before the wali joined/)).toHaveLength(1);
  });

  it('shows the other member that the guardian sees their profile', async () => {
    await renderChat({ match: { guardians: [CHAT_GUARDIAN] } });

    await pressControl('Salma’s father can read this chat');

    expect(await screen.findByText(/^Your profile/)).toBeOnTheScreen();
  });

  it('cannot add the guardian offline', async () => {
    const app = await renderChat({ account: ACCOUNT });
    app.setOnline(false);

    await pressControl('Chat options');
    await pressControl('Add my wali');

    expect(await screen.findByRole('button', { name: 'Add' })).toBeDisabled();
  });
});

describe('The contact card', () => {
  it('replaces the same number in the draft', async () => {
    const app = await renderChat({ account: ACCOUNT });
    typeText('Here is my father: 06 39 98 12 34');

    await pressControl(/^Is this your wali’s number/);
    await pressControl('Send the card');

    expect((await waitForPayload(app, 'message:send')).type).toBe('guardian_contact');
    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Here is my father:');
  });

  it('is not offered for a date', async () => {
    await renderChat({ account: ACCOUNT });

    typeText('On 12.03.2027');

    expect(screen.queryByText(/^Is this your wali’s number/)).toBeNull();
  });

  it('calls its number', async () => {
    const { relationship, phoneNumber } = createGuardian();
    const card = createMessage({
      type: 'guardian_contact',
      guardian: { relationship, phoneNumber },
    });
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
    await renderChat({ messages: [card] });

    await pressControl('Call', 'link');

    expect(openUrl).toHaveBeenCalledWith('tel:+33639981234');
  });
});
