import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { fakeAppState } from '../../../test/fakeAppState.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
} from '../../../test/fixtures/chat.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createMessages,
  MESSAGES_ROUTE,
  openChat,
  renderChat,
  renderChatList,
  sendText,
} from '../../../test/renderChat.js';

function scrollMessageList(offset, contentHeight = 900) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: contentHeight },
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

async function findTextUnderDivider() {
  await screen.findByRole('heading', { name: 'Unread messages' });
  const texts = screen
    .getAllByText(/^(Unread messages|Message \d+)$/)
    .map(text => text.props.children);
  return texts[texts.indexOf('Unread messages') + 1];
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

    expect(await findTextUnderDivider()).toBe('Message 9');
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

describe('the divider', () => {
  const messages = createMessages(1, 130);

  it('follows the unread count in a chat that 1.0.0 cached without readSequence', async () => {
    await renderChat({ messages, match: { unreadCount: 2, readSequence: 0 } });

    expect(await findTextUnderDivider()).toBe('Message 129');
  });

  it("follows the server's readSequence when the cached one is lower", async () => {
    const app = await renderChatList({ messages, match: { unreadCount: 2, readSequence: 5 } });
    const match = createMatch({ lastMessage: messages.at(-1), unreadCount: 2, readSequence: 126 });
    app.api.setResponse('GET /matches', createMatchPage([match]));
    app.sockets.emitEvent('match:updated', { match });
    await waitFor(() => expect(app.api.getRequests('GET /matches')).toHaveLength(3));

    await openChat();

    expect(await findTextUnderDivider()).toBe('Message 127');
  });
});

describe('the last newer page', () => {
  async function loadLastPage() {
    const app = await renderChat({ messages: createMessages(1, 40), match: { unreadCount: 40 } });
    await screen.findByTestId('newer-page-status');
    scrollMessageList(0);
    await screen.findByLabelText(/^Salma, Message 39,/);
    return app;
  }

  it('is not marked read by a scroll event from before its layout', async () => {
    const app = await loadLastPage();

    scrollMessageList(0);
    showMessages(1, 3);

    await waitForReadIds(app, ['message-3']);
  });

  it('is marked read at its end', async () => {
    const app = await loadLastPage();

    scrollMessageList(0, 1600);

    await waitForReadIds(app, ['message-40']);
  });
});

describe('a list that sends no scroll event', () => {
  it('marks a message read that follows an unread one on the same screen', async () => {
    const app = await renderChat({ messages: [createMessage()], match: { unreadCount: 1 } });
    showMessages(1, 1);
    await waitForReadIds(app, ['message-1']);

    app.sockets.emitEvent('message:new', createMessage({ sequence: 2 }));

    await waitForReadIds(app, ['message-1', 'message-2']);
  });

  it('follows a message that is sent from the history', async () => {
    await renderChat({ messages: [createMessage()] });
    scrollMessageList(300);

    await sendText('Salam');

    const { maintainVisibleContentPosition } = screen.getByTestId('message-list').props;
    expect(maintainVisibleContentPosition.autoscrollToTopThreshold).toBe(120);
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
