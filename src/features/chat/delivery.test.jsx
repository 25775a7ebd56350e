import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { CREDENTIALS, ROTATED_TOKENS, USER_ID } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
  createReadReceipt,
} from '../../../test/fixtures/chat.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createMessages,
  createSendAck,
  listMessageLabels,
  MESSAGES_ROUTE,
  openChat,
  renderChat,
  renderChatList,
  sendText,
} from '../../../test/renderChat.js';

function listSentValues(app, key) {
  return app.sockets.getPayloads('message:send').map(payload => payload[key]);
}

function waitForSentMessage(body) {
  return screen.findByLabelText(`You, ${body}, 18:31, Sent`);
}

function refuseFirstSend(app, errorCode) {
  const ack = jest.fn(createSendAck()).mockReturnValueOnce(createErrorBody(errorCode));
  app.sockets.setAck('message:send', ack);
}

describe('the pending queue', () => {
  it('persists across an offline restart and is then sent in order', async () => {
    const app = await renderChat();
    app.setOnline(false);
    await sendText('First');
    await sendText('Second');
    await app.restartApp();
    await pressControl('Chats', 'tab');
    await openChat();
    expect(await screen.findAllByText('Sending')).toHaveLength(2);

    app.setOnline(true);

    await waitForSentMessage('Second');
    expect(listSentValues(app, 'body')).toEqual(['First', 'Second']);
  });

  it.each(['rate_limit_exceeded', 'internal_error'])(
    'repeats a message that got %s before it sends the next',
    async errorCode => {
      const app = await renderChat();
      refuseFirstSend(app, errorCode);

      await sendText('First');
      await sendText('Second');

      await waitForSentMessage('Second');
      expect(listSentValues(app, 'body')).toEqual(['First', 'First', 'Second']);
    },
  );

  it('resends the same clientId after a lost ack, and shows one message', async () => {
    const app = await renderChat();
    const ack = jest.fn(createSendAck()).mockImplementationOnce(app.sockets.disconnectSockets);
    app.sockets.setAck('message:send', ack);

    await sendText('Salam');

    await waitFor(() => expect(listMessageLabels()).toEqual(['You, Salam, 18:31, Sent']));
    const [clientId] = listSentValues(app, 'clientId');
    expect(listSentValues(app, 'clientId')).toEqual([clientId, clientId]);
  });

  it('delivers once when the token expired while offline', async () => {
    const app = await renderChat({ responses: { 'POST /auth/refresh': ROTATED_TOKENS } });
    app.setOnline(false);
    await sendText('Salam');
    app.sockets.setHandshakeError(token =>
      token === CREDENTIALS.accessToken ? createErrorBody('unauthorized') : null,
    );

    app.setOnline(true);

    await waitForSentMessage('Salam');
    expect(listSentValues(app, 'body')).toEqual(['Salam']);
  });

  it('is counted on Sign-in when an expired session deletes it', async () => {
    const responses = { 'POST /auth/refresh': createErrorBody('refresh_token_invalid') };
    const app = await renderChat({ responses });
    app.setOnline(false);
    await sendText('First');
    await sendText('Second');
    app.sockets.setHandshakeError(() => createErrorBody('unauthorized'));

    app.setOnline(true);

    expect(await screen.findByText(/2 unsent messages were deleted/)).toBeOnTheScreen();
  });

  it('has a notice while the phone is online and the server is unreachable', async () => {
    const app = await renderChat();

    await app.stopServer();

    expect(await screen.findByText(/^We can’t reach Wiama/)).toBeOnTheScreen();
  });

  it("orders by the server's sequence, not by the phone's clock", async () => {
    const laterMessage = createMessage({ createdAt: '2027-01-04T17:36:00.000Z' });
    await renderChat({ messages: [laterMessage] });

    await sendText('Salam');

    await waitForSentMessage('Salam');
    expect(listMessageLabels()).toEqual(['Salma, Message 1, 18:36', 'You, Salam, 18:31, Sent']);
  });
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    refuseFirstSend(await renderChat(), 'not_found');
    await sendText('Refused');
    await screen.findByText('Not sent');
  }

  it('does not block the next message', async () => {
    await sendRefusedMessage();

    await sendText('Next');

    expect(await waitForSentMessage('Next')).toBeOnTheScreen();
  });

  it('is sent on Retry', async () => {
    await sendRefusedMessage();

    await pressControl('Retry');

    expect(await waitForSentMessage('Refused')).toBeOnTheScreen();
  });

  it('is removed on Delete', async () => {
    await sendRefusedMessage();

    await pressControl('Delete');

    await waitFor(() => expect(listMessageLabels()).toEqual([]));
  });
});

describe('synchronisation', () => {
  it('recovers 60 missed messages and one that arrives meanwhile, once each and in order', async () => {
    const app = await renderChat();
    const messages = createMessages(1, 61);
    app.setOnline(false);
    app.api.setResponse('GET /matches', createMatchPage([createMatch({ version: 60 })]));
    app.api.setResponse(MESSAGES_ROUTE, ({ query }) => {
      if (query.afterVersion === '0') {
        app.sockets.emitEvent('message:new', messages[60]);
      }
      return {
        0: createMessagePage(messages.slice(0, 50), { hasMore: true }),
        50: createMessagePage(messages.slice(50, 60)),
        60: createMessagePage(messages.slice(60)),
      }[query.afterVersion];
    });

    app.setOnline(true);

    const listBodies = items => items.map(message => message.body);
    await waitFor(() =>
      expect(listBodies(screen.getByTestId('message-list').props.data).reverse()).toEqual(
        listBodies(messages),
      ),
    );
  });

  it('fetches the missing change after a version gap', async () => {
    const app = await renderChat({ messages: [createMessage({ senderId: USER_ID })] });
    const readAt = '2027-01-04T17:32:00.000Z';
    const changes = [
      createMessage({ senderId: USER_ID, version: 2, readAt }),
      createMessage({ sequence: 2, version: 3 }),
    ];
    app.api.setResponse(MESSAGES_ROUTE, createMessagePage(changes));

    app.sockets.emitEvent('message:new', changes[1]);

    expect(await screen.findByLabelText('You, Message 1, 18:31, Read')).toBeOnTheScreen();
  });

  it('clears the unread count when another phone reads the messages', async () => {
    const app = await renderChatList({ messages: createMessages(1, 3), match: { unreadCount: 3 } });
    await screen.findByRole('tab', { name: 'Chats, 3 new' });

    app.sockets.emitEvent(
      'message:read',
      createReadReceipt({ readerId: USER_ID, upToSequence: 3, previousVersion: 3, version: 6 }),
    );

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });
});
