import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { USER_ID } from '../../../test/fixtures/account.js';
import {
  createMessage,
  createMessagePage,
  createReaction,
  createReadReceipt,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createMessages,
  listMessageLabels,
  MESSAGES_ROUTE,
  openChat,
  renderChat,
  runMessageAction,
  typeText,
} from '../../../test/renderChat.js';
import { MessageBubble } from './components/MessageBubble.jsx';

// The real component, wrapped so that its renders can be counted.
jest.mock('./components/MessageBubble.jsx', () => ({
  MessageBubble: jest.fn(jest.requireActual('./components/MessageBubble.jsx').MessageBubble),
}));

function getLoadedMessageCount() {
  return screen.getByTestId('message-list').props.data.length;
}

describe('a message', () => {
  it('is shown exactly as typed', async () => {
    const body = "J'espère & <b>j'attends</b> {{name}}";

    await renderChat({ messages: [createMessage({ body })] });

    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  it('that starts in Arabic runs right to left', async () => {
    const body = 'أسكن في Lille منذ 2021';

    await renderChat({ messages: [createMessage({ body })] });

    expect(screen.getByText(body)).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('that is flagged has a warning only when it was received', async () => {
    const flags = { flagged: true, labels: ['phone_number'] };

    await renderChat({
      messages: [createMessage(flags), createMessage({ ...flags, sequence: 2, senderId: USER_ID })],
    });

    expect(screen.getAllByText(/^This message has a phone number/)).toHaveLength(1);
  });

  it('that asks for money has a warning about money, even beside a link', async () => {
    const labels = ['link', 'money_request'];

    await renderChat({ messages: [createMessage({ flagged: true, labels })] });

    expect(screen.getByText(/^This message is about money/)).toBeOnTheScreen();
  });

  it('is replaced by a notice when a moderator removes it', async () => {
    const app = await renderChat({ messages: [createMessage()] });

    app.sockets.emitEvent('message:updated', createMessage({ version: 2, isRemoved: true }));

    expect(await screen.findByText('Message removed by a moderator')).toBeOnTheScreen();
  });

  it('has the read tick up to the message that the other member read', async () => {
    const messages = [1, 2].map(sequence => createMessage({ sequence, senderId: USER_ID }));
    const app = await renderChat({ messages });

    app.sockets.emitEvent('message:read', createReadReceipt({ previousVersion: 2, version: 3 }));

    await screen.findByLabelText('You, Message 1, 18:31, Read');
    expect(listMessageLabels()[1]).toBe('You, Message 2, 18:31, Sent');
  });
});

describe("a message's menu", () => {
  it('sets a reaction for a screen reader user', async () => {
    const app = await renderChat({ messages: [createMessage()] });
    app.setOnline(false);

    runMessageAction('activate');
    await pressControl('Dua');

    expect(await screen.findByLabelText('Salma, Message 1, 18:31, Reaction: Dua')).toBeVisible();
  });

  it('removes the current reaction when it is chosen again', async () => {
    const message = createMessage({ reactions: [{ userId: USER_ID, emoji: '❤️' }] });
    const app = await renderChat({ messages: [message] });
    app.sockets.setAck('reaction:set', createReaction(message, { userId: USER_ID, emoji: null }));

    runMessageAction('activate');
    await pressControl('Heart');

    const expectedPayloads = [{ messageId: 'message-1', emoji: null }];
    await waitFor(() => expect(app.sockets.getPayloads('reaction:set')).toEqual(expectedPayloads));
  });

  it('reports the message', async () => {
    const responses = { 'POST /reports': { id: 'report-1' } };
    const app = await renderChat({ messages: [createMessage()], responses });

    runMessageAction('activate');
    await pressControl('Report this message');
    await pressControl('Scam');

    await screen.findByText('Thank you for telling us');
    expect(app.api.getRequests('POST /reports')[0].body).toEqual({
      targetUserId: MATCHED_USER_ID,
      context: 'message',
      refId: 'message-1',
      reason: 'scam',
    });
  });
});

describe('the composer', () => {
  it('offers a question for each shared priority, then general ones', async () => {
    await renderChat({ match: { sharedPriorities: ['travel'] } });

    const questions = await screen.findAllByText(/\?$/);

    expect(questions.map(question => question.props.children)).toEqual([
      'Where would you like to travel first once married?',
      'What does a successful marriage mean to you?',
      'Which quality matters most to you in a spouse?',
    ]);
  });

  it('adds a tapped question after the typed greeting', async () => {
    await renderChat();
    typeText('Salam!');

    await pressControl('What does a good family life look like to you?');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
      'Salam! What does a good family life look like to you?',
    );
  });

  it('adds a question once when it is tapped twice', async () => {
    const question = 'What does a good family life look like to you?';
    await renderChat();

    await pressControl(question);
    await pressControl(question);

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(question);
  });

  it.each([
    ['only spaces', ' \n ', true],
    ['1,001 letters', 'a'.repeat(1001), true],
    ['1,000 emoji', '🤲'.repeat(1000), false],
  ])('validates %s', async (_description, text, isDisabled) => {
    await renderChat();

    typeText(text);

    expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
  });

  it('keeps a draft through a restart', async () => {
    const app = await renderChat({ messages: [createMessage()] });
    typeText('Wa alaikum');
    await pressControl('Back');
    await screen.findByText('Draft: Wa alaikum');

    await app.restartApp();
    await pressControl('Chats', 'tab');
    await openChat();

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Wa alaikum');
  });

  it('sends typing:stop when the member leaves', async () => {
    const { sockets } = await renderChat();
    typeText('Wa');

    await pressControl('Back');

    await waitFor(() =>
      expect(sockets.getPayloads('typing:stop')).toEqual([{ matchId: MATCH_ID }]),
    );
  });
});

describe('rendering cost', () => {
  it('is no bubble for a keystroke and the saving of its draft', async () => {
    await renderChat({ messages: createMessages(1, 5) });
    MessageBubble.mockClear();

    typeText('W');

    await screen.findByText('Draft: W', { includeHiddenElements: true });
    expect(MessageBubble).not.toHaveBeenCalled();
  });

  it('is one bubble for a new message', async () => {
    const app = await renderChat({ messages: createMessages(1, 5) });
    MessageBubble.mockClear();

    app.sockets.emitEvent('message:new', createMessage({ sequence: 6 }));

    await waitFor(() => expect(app.sockets.getPayloads('message:read')).not.toEqual([]));
    expect(MessageBubble.mock.calls.map(([props]) => props.message.body)).toEqual(['Message 6']);
  });

  it('is one page from the server for a chat of 10,000 messages', async () => {
    const app = await renderChat({ messages: createMessages(9950, 10_000) });

    const queries = app.api.getRequests(MESSAGES_ROUTE).map(request => request.query);

    expect(queries).toEqual([{ beforeSequence: '10000' }]);
  });

  it('is one page from the cache when more are cached', async () => {
    const app = await renderChat({ messages: createMessages(9950, 10_000) });
    const olderPage = createMessagePage(createMessages(9900, 9949), { hasMore: true });
    app.api.setResponse(MESSAGES_ROUTE, olderPage);
    fireEvent(screen.getByTestId('message-list'), 'endReached');
    await waitFor(() => expect(getLoadedMessageCount()).toBe(100));

    await pressControl('Back');
    await openChat();

    await waitFor(() => expect(getLoadedMessageCount()).toBe(50));
  });
});
