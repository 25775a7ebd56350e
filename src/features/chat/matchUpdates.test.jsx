import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { USER_ID } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { renderChat, renderChatList } from '../../../test/renderChat.js';
import { listPhotos, openPhotoViewer, renderPrivateApp } from '../../../test/renderPrivateApp.js';

const PHOTO_ACCESS_ROUTE = `PUT /matches/${MATCH_ID}/photo-access`;
const STRIP_TEXT = 'Salma sees your photos blurred';
const MESSAGE = createMessage();
const BLURRED_PHOTO = { ...createMatch().member.photo, isClear: false };

/** Changes the match that the server lists, and returns it. */
function setServerMatch(app, overrides) {
  const match = createMatch({ lastMessage: MESSAGE, ...overrides });
  app.api.setResponse('GET /matches', createMatchPage([match]));
  return match;
}

function emitMatchUpdate(app, overrides) {
  app.sockets.emitEvent('match:updated', { match: setServerMatch(app, overrides) });
}

describe('A match without messages', () => {
  it('is reported to the server when it is opened', async () => {
    const app = await renderChat();

    await waitFor(() =>
      expect(app.api.getRequests(`PUT /matches/${MATCH_ID}/opened`)).toHaveLength(1),
    );
  });

  it('has no badge after a sign-in if it was opened before', async () => {
    await renderChatList({ match: { isOpened: true } });

    await screen.findByText('Salma');

    expect(screen.getByRole('tab', { name: /^Chats/ })).toHaveAccessibleName('Chats');
  });

  it("keeps its badge when it starts with the notice of the member's own guardian", async () => {
    const guardian = { relationship: 'father' };
    const notice = createMessage({ senderId: USER_ID, type: 'guardian_added', guardian });
    const guardians = [{ ...guardian, memberId: USER_ID, firstSequence: 1 }];

    await renderChatList({ messages: [notice], match: { guardians } });

    expect(await screen.findByRole('tab', { name: 'Chats, 1 new' })).toBeOnTheScreen();
  });

  it('loses its badge when it is opened on another phone', async () => {
    const app = await renderChatList();
    const tab = await screen.findByRole('tab', { name: 'Chats, 1 new' });
    setServerMatch(app, { lastMessage: null, isOpened: true });

    app.sockets.dropConnections();

    await waitFor(() => expect(tab).toHaveAccessibleName('Chats'));
  });
});

describe('Own photos in a chat', () => {
  async function renderWithGrant(isPhotoAccessGranted) {
    const app = await renderChat({ messages: [MESSAGE], match: { isPhotoAccessGranted } });
    app.api.setResponse(PHOTO_ACCESS_ROUTE, ({ body }) =>
      setServerMatch(app, { isPhotoAccessGranted: body.isGranted }),
    );
    return app;
  }

  async function hidePhotos() {
    await pressControl('Chat options');
    await pressControl('Hide my photos');
    await pressControl('Hide');
  }

  it('are hidden from the menu', async () => {
    await renderWithGrant(true);

    await hidePhotos();

    expect(await screen.findByText(STRIP_TEXT)).toBeOnTheScreen();
  });

  it('are not shown as hidden after a failed request', async () => {
    const app = await renderWithGrant(true);
    app.api.setResponse(PHOTO_ACCESS_ROUTE, createErrorBody('internal_error'));

    await hidePhotos();

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText(STRIP_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it('are revealed from the strip, after a confirmation', async () => {
    await renderWithGrant(false);

    await pressControl('Reveal my photos');
    await pressControl('Reveal');

    await screen.findByText('Salma can now see your photos.');
    expect(screen.queryByText(STRIP_TEXT, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Photos that the other member hides', () => {
  it('leave the screen and the memory cache', async () => {
    const app = await renderPrivateApp();
    await openPhotoViewer(app);
    const profile = createProfile({ userId: MATCHED_USER_ID, photos: [BLURRED_PHOTO] });
    app.api.setResponse(`GET /profiles/${MATCHED_USER_ID}`, profile);
    Image.clearMemoryCache.mockClear();

    emitMatchUpdate(app, { member: { photo: BLURRED_PHOTO } });

    await waitFor(() => expect(listPhotos('clear')).toHaveLength(0));
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});

describe('An unavailable chat', () => {
  async function renderUnavailableChat() {
    const app = await renderChat({ messages: [MESSAGE] });
    emitMatchUpdate(app, { isAvailable: false, member: { photo: null } });
    await screen.findByRole('button', { name: 'Unmatch, report or block' });
    return app;
  }

  it('shows its messages without the composer', async () => {
    await renderUnavailableChat();

    expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your message')).toBeNull();
  });

  it('offers only Unmatch, Report and Block', async () => {
    await renderUnavailableChat();

    await pressControl('Unmatch, report or block');

    const name = /^(View profile|Hide my photos|Unmatch|Report|Block)$/;
    const rows = await screen.findAllByRole('button', { name });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual(['Unmatch', 'Report', 'Block']);
  });

  it("opens the report sheet in place of a message's reactions", async () => {
    await renderUnavailableChat();

    fireEvent(screen.getByLabelText(/^Salma, Message 1/), 'accessibilityTap');

    expect(await screen.findByRole('button', { name: 'Harassment' })).toBeOnTheScreen();
  });

  it('returns with the own photos hidden', async () => {
    const app = await renderUnavailableChat();

    emitMatchUpdate(app, { isPhotoAccessGranted: false });

    await screen.findByLabelText('Your message');
    expect(screen.getByText(STRIP_TEXT)).toBeOnTheScreen();
  });
});
