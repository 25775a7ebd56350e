import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import {
  createMatchPage,
  createMessage,
  MATCH_ID,
  MATCHED_USER_ID,
  UNMATCH_MESSAGE,
} from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  countStoredRecords,
  renderChat,
  renderChatList,
  sendText,
} from '../../../test/renderChat.js';
import {
  openMatchedProfile,
  openPhotoViewer,
  renderPrivateApp,
} from '../../../test/renderPrivateApp.js';

const UNMATCH_ROUTE = `DELETE /matches/${MATCH_ID}`;

function emitMatchEnd(app) {
  app.api.setResponse('GET /matches', createMatchPage([]));
  app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });
}

async function openMenuSheet(action) {
  await pressControl('Chat options');
  await pressControl(action);
  await screen.findByRole('heading', { name: new RegExp(`^${action} Salma`) });
}

describe('an ended match', () => {
  it.each([
    ['Unmatch', UNMATCH_ROUTE],
    ['Block', 'POST /blocks'],
  ])('is deleted with its unsent messages after %s', async (action, route) => {
    const app = await renderChat({ messages: [createMessage()], responses: { [route]: {} } });
    app.sockets.setAck('message:send', withholdResponse);
    await sendText('Unsent');
    await openMenuSheet(action);

    await pressControl(action);

    await screen.findByText('No matches yet');
    expect(await countStoredRecords(app)).toBe(0);
  });

  it('replaces the open chat with an explanation', async () => {
    const app = await renderChat({ messages: [createMessage()] });

    emitMatchEnd(app);

    await screen.findByText('This chat has ended');
    expect(screen.queryAllByText(/Salma|Message 1/, { includeHiddenElements: true })).toHaveLength(
      0,
    );
  });

  it('is found on reconnection, which also clears its photos from memory', async () => {
    const app = await renderChatList({ messages: [createMessage()] });
    await screen.findByText('Salma');
    app.setOnline(false);
    app.api.setResponse('GET /matches', createMatchPage([]));

    app.setOnline(true);

    await screen.findByText('No matches yet');
    await waitFor(() => expect(Image.clearMemoryCache).toHaveBeenCalled());
  });
});

describe('a report of a member who unmatches', () => {
  const responses = { 'POST /reports': { id: 'report-1' } };

  async function expectReportToSucceed(app) {
    await pressControl('Scam');
    await screen.findByText('Thank you for telling us');
    expect(app.api.getRequests('POST /reports')[0].body.targetUserId).toBe(MATCHED_USER_ID);
  }

  it('can be finished in the sheet that was open', async () => {
    const app = await renderChat({ responses });
    await openMenuSheet('Report');

    emitMatchEnd(app);
    await screen.findByText('This chat has ended', { includeHiddenElements: true });

    await expectReportToSucceed(app);
  });

  it('can be finished on their profile', async () => {
    const profile = createProfile({ userId: MATCHED_USER_ID, matchId: MATCH_ID });
    const app = await renderChat({
      responses: { ...responses, [`GET /profiles/${MATCHED_USER_ID}`]: profile },
    });
    await pressControl('Salma, view profile');
    await pressControl('Report Salma');
    await screen.findByRole('button', { name: 'Scam' });

    emitMatchEnd(app);
    await screen.findByText('This chat has ended', { includeHiddenElements: true });

    await expectReportToSucceed(app);
  });

  it('can be finished in the photo viewer', async () => {
    const app = await renderPrivateApp({ responses });
    await openPhotoViewer(app);
    await pressControl('Report this photo');
    await screen.findByRole('button', { name: 'Scam' });

    emitMatchEnd(app);
    await screen.findByText('This chat has ended', { includeHiddenElements: true });

    await expectReportToSucceed(app);
  });

  it('can be started from the ended chat', async () => {
    const app = await renderChat({ responses });
    emitMatchEnd(app);

    await pressControl('Report');

    await expectReportToSucceed(app);
  });
});

describe('a block of a member who unmatches', () => {
  it('can be finished on their profile', async () => {
    const app = await renderPrivateApp({ responses: { 'POST /blocks': {} } });
    await openMatchedProfile(app);
    await pressControl('Block Salma');
    await screen.findByRole('button', { name: 'Cancel' });
    emitMatchEnd(app);
    await screen.findByText('This chat has ended', { includeHiddenElements: true });

    await pressControl('Block');

    await waitFor(() => expect(app.api.getRequests('POST /blocks')).toHaveLength(1));
  });
});

describe('a message that was queued offline before the other member unmatched', () => {
  async function reconnectAfterUnmatch(errorFields) {
    const app = await renderChat({ messages: [createMessage()] });
    app.setOnline(false);
    await sendText('Are you there?');
    app.api.setResponse('GET /matches', createMatchPage([]));
    app.sockets.setAck('message:send', createErrorBody('not_found', errorFields));
    app.setOnline(true);
    await screen.findByText('This chat has ended');
    return app;
  }

  it('stays on the ended screen as not sent, without the other messages', async () => {
    await reconnectAfterUnmatch();

    await screen.findByText('Are you there?');

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  it('is listed in Chats after a restart', async () => {
    const app = await reconnectAfterUnmatch();

    await app.restartApp();
    await pressControl('Chats', 'tab');

    expect(
      await screen.findByLabelText('Salma, Not sent: Are you there?, Chat ended'),
    ).toBeOnTheScreen();
  });

  it('is deleted when it is dismissed', async () => {
    const app = await reconnectAfterUnmatch();

    await pressControl('Delete this message');

    await screen.findByText('No matches yet');
    expect(await countStoredRecords(app)).toBe(0);
  });

  it('is not kept if the server had received it and only the ack was lost', async () => {
    const app = await reconnectAfterUnmatch({ clientId: 'already_sent' });

    await screen.findByRole('button', { name: 'Back to Chats' });

    expect(await countStoredRecords(app)).toBe(0);
  });
});

describe('an unmatch message', () => {
  it.each([
    [/not ready to go further/, 'not_ready'],
    ['No message', null],
  ])('is sent as chosen: %s', async (optionName, unmatchMessageId) => {
    const app = await renderChat({ responses: { [UNMATCH_ROUTE]: {} } });
    await openMenuSheet('Unmatch');
    await pressControl(optionName, 'radio');
    await screen.findByRole('radio', { name: optionName, checked: true });

    await pressControl('Unmatch');

    await screen.findByText('No matches yet');
    expect(app.api.getRequests(UNMATCH_ROUTE)[0].body).toEqual({ unmatchMessageId });
  });

  it('is shown in Chats until it is dismissed', async () => {
    const seenRoute = `PUT /me/unmatch-messages/${MATCH_ID}/seen`;
    const app = await renderChatList({ responses: { [seenRoute]: {} } });
    app.api.setResponse('GET /me/unmatch-messages', { unmatchMessages: [UNMATCH_MESSAGE] });
    emitMatchEnd(app);
    await screen.findByText('No matches yet');
    await screen.findByRole('heading', { name: 'Salma ended your match' });

    await pressControl('Got it');

    await waitFor(() => expect(screen.queryAllByText(/not ready to go further/).length).toBe(0));
    expect(app.api.getRequests(seenRoute)).toHaveLength(1);
  });
});
