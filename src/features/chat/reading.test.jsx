import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { fakeAppState } from '../../../test/fakeAppState.js';
import { createMessage, createMessagePage } from '../../../test/fixtures/chat.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createMessages,
  MESSAGES_ROUTE,
  openChat,
  renderChat,
  renderChatList,
} from '../../../test/renderChat.js';

function scrollMessageList(offset) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 900 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

/** Jest has no layout, so this reports which messages are on screen, as FlatList would. */
function showMessages(firstSequence, lastSequence) {
  const viewableItems = createMessages(firstSequence, lastSequence).map(item => ({ item }));
  fireEvent(screen.getByTestId('message-list'), 'viewableItemsChanged', { viewableItems });
}

function waitForReadIds(app, expectedIds) {
  const listReadIds = () => app.sockets.getPayloads('message:read').map(({ upToId }) => upToId);
  return waitFor(() => expect(listReadIds()).toEqual(expectedIds));
}

/** Leaves the chat. Saving its draft queues behind any receipt, so the badge is then final. */
async function expectUnreadCountAfterLeaving(count) {
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Draft');
  await pressControl('Back');
  await openChat();
  await screen.findByDisplayValue('Draft');
  expect(
    screen.getByLabelText(`Chats, ${count} new`, { includeHiddenElements: true }),
  ).toBeTruthy();
}

describe('a chat with 122 unread messages', () => {
  async function openUnreadChat() {
    const app = await renderChat({ messages: createMessages(1, 130), match: { unreadCount: 122 } });
    await screen.findByRole('heading', { name: 'Unread messages' });
    return app;
  }

  it('has the divider above the first of them', async () => {
    await openUnreadChat();

    // Rows are in the order of the inverted list, and the divider is at the top of its row.
    const texts = screen.getAllByText(/^(Unread messages|Message (8|9|10))$/);

    expect(texts.map(text => text.props.children)).toEqual([
      'Message 10',
      'Unread messages',
      'Message 9',
      'Message 8',
    ]);
  });

  it('marks only those on screen as read', async () => {
    const app = await openUnreadChat();

    showMessages(8, 14);

    await waitForReadIds(app, ['message-14']);
    expect(
      screen.getByLabelText('Go to the latest message, 116 unread messages'),
    ).toBeOnTheScreen();
  });

  it('marks none while the first of them is above the screen', async () => {
    const app = await openUnreadChat();

    showMessages(32, 38);
    showMessages(8, 10);

    await waitForReadIds(app, ['message-10']);
  });

  it('marks all as read when the member goes to the latest', async () => {
    const app = await openUnreadChat();

    await pressControl(/^Go to the latest message/);

    await screen.findByText('Message 130');
    await waitForReadIds(app, ['message-130']);
  });
});

describe('unread messages', () => {
  it('stay unread while some of them cannot be loaded', async () => {
    await renderChatList({
      messages: createMessages(1, 3),
      match: { unreadCount: 3 },
      responses: { [MESSAGES_ROUTE]: createErrorBody('internal_error') },
    });
    await openChat();
    await screen.findByText('We couldn’t load earlier messages.');

    showMessages(3, 3);
    scrollMessageList(0);

    await expectUnreadCountAfterLeaving(3);
  });

  it('get the divider when they reach an open chat together', async () => {
    const app = await renderChat({ messages: [createMessage()] });
    const messages = createMessages(2, 40);
    app.api.setResponse(MESSAGES_ROUTE, createMessagePage(messages, { unreadCount: 39 }));

    app.sockets.emitEvent('message:new', messages.at(-1));

    await screen.findByRole('heading', { name: 'Unread messages' });
    await expectUnreadCountAfterLeaving(39);
  });

  it('no longer count one that a moderator removes', async () => {
    const app = await renderChatList({ messages: createMessages(1, 2), match: { unreadCount: 2 } });
    const message = createMessage({ sequence: 2, version: 3, isRemoved: true });
    app.api.setResponse(MESSAGES_ROUTE, createMessagePage([message], { unreadCount: 1 }));

    app.sockets.emitEvent('message:updated', message);

    expect(await screen.findByRole('tab', { name: 'Chats, 1 new' })).toBeOnTheScreen();
  });
});

describe('a received message', () => {
  it.each([
    [
      'the app is in the background',
      () => fakeAppState.setAppState('background'),
      () => fakeAppState.setAppState('active'),
    ],
    ['the list is scrolled up', () => scrollMessageList(300), () => scrollMessageList(0)],
    ['the chat is covered', () => pressControl('Salma, view profile'), () => pressControl('Back')],
  ])('stays unread while %s', async (_description, hideChat, showChat) => {
    const app = await renderChat({ messages: [createMessage()] });
    // The socket closes in the background, so the count comes from a request in flight.
    const message = createMessage({ sequence: 2, version: 3 });
    let sendResponse;
    app.api.setResponse(MESSAGES_ROUTE, () => new Promise(resolve => (sendResponse = resolve)));
    app.sockets.emitEvent('message:new', message);
    await waitFor(() => expect(sendResponse).toBeDefined());

    await hideChat();
    sendResponse(createMessagePage([message], { unreadCount: 1 }));
    await screen.findByLabelText('Chats, 1 new', { includeHiddenElements: true });
    expect(app.sockets.getPayloads('message:read')).toEqual([]);
    await showChat();

    await waitForReadIds(app, ['message-2']);
  });
});
