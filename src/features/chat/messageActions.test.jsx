import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { withholdResponse } from '../../../test/createFakeApi.js';
import { createMessage, createQuotation, PHONE_NUMBER } from '../../../test/fixtures/chat.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createMessages,
  MESSAGES_ROUTE,
  openChat,
  renderChat,
  runMessageAction,
  sendText,
} from '../../../test/renderChat.js';

const EVERY_ELEMENT = { includeHiddenElements: true };
const REMOVED_MESSAGE = createMessage({ version: 2, isRemoved: true, body: '' });
const LINK = { type: 'link', text: 'example.org/A', url: 'https://example.org/A' };

function waitForSentReplyIds(app, expectedIds) {
  const listIds = () => app.sockets.getPayloads('message:send').map(({ replyToId }) => replyToId);
  return waitFor(() => expect(listIds()).toEqual(expectedIds));
}

function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text, EVERY_ELEMENT).length).toBe(0));
}

describe('a reply', () => {
  async function startReply() {
    const app = await renderChat({ messages: [createMessage()] });
    runMessageAction('activate');
    await pressControl('Reply');
    await screen.findByRole('button', { name: 'Cancel the reply' });
    return app;
  }

  it('quotes the message once', async () => {
    const app = await startReply();

    await sendText('First');
    await sendText('Second');

    await waitForSentReplyIds(app, ['message-1', undefined]);
  });

  it('becomes a plain message when it is cancelled', async () => {
    const app = await startReply();

    await pressControl('Cancel the reply');
    await sendText('Salam');

    await waitForSentReplyIds(app, [undefined]);
  });

  it('stays with the draft', async () => {
    await startReply();

    await pressControl('Back');
    await openChat();

    expect(await screen.findByRole('button', { name: 'Cancel the reply' })).toBeOnTheScreen();
  });

  it('keeps its quotation through an offline restart', async () => {
    const app = await startReply();
    app.setOnline(false);
    await sendText('Salam');
    await screen.findByLabelText(/^You, Salam, In reply to: Message 1, .* Sending$/);

    await app.restartApp();
    app.setOnline(true);

    await waitForSentReplyIds(app, ['message-1']);
  });

  it('loses the quoted text when that is removed before the reply is sent', async () => {
    const app = await startReply();
    app.sockets.setAck('message:send', withholdResponse);
    await sendText('Salam');

    app.sockets.emitEvent('message:updated', REMOVED_MESSAGE);

    await waitForTextRemoval('Message 1');
  });

  it('scrolls to a message 9,000 earlier with one page from the server', async () => {
    const replyTo = createQuotation(createMessage({ sequence: 1000 }));
    const messages = [...createMessages(9950, 9999), createMessage({ sequence: 10_000, replyTo })];
    const app = await renderChat({ messages: [...createMessages(980, 1029), ...messages] });

    fireEvent.press(screen.getByText('Message 1000'));

    await screen.findByLabelText(/^Salma, Message 1000,/);
    const queries = app.api.getRequests(MESSAGES_ROUTE).map(request => request.query);
    expect(queries).toEqual([{ beforeSequence: '10000' }, { beforeSequence: '1030' }]);
  });
});

it("closes a message's menu when a moderator removes the message", async () => {
  const app = await renderChat({ messages: [createMessage()] });
  runMessageAction('activate');
  await screen.findByRole('button', { name: 'Reply' });

  app.sockets.emitEvent('message:updated', REMOVED_MESSAGE);

  await waitForTextRemoval(/^(Message 1|Reply)$/);
});

describe('a number or link', () => {
  function renderFlaggedMessage(contactDetails) {
    return renderChat({ messages: [createMessage({ labels: ['link'], contactDetails })] });
  }

  it.each([
    ['Call', PHONE_NUMBER],
    ['Open link', LINK],
  ])('opens on "%s", which follows its warning', async (buttonName, contactDetail) => {
    Linking.openURL.mockResolvedValueOnce();
    await renderFlaggedMessage([contactDetail]);
    await pressControl(contactDetail.text);
    await screen.findByText(/^Wiama hasn’t checked this/);

    await pressControl(buttonName);

    expect(Linking.openURL.mock.calls).toEqual([[contactDetail.url]]);
  });

  it('is copied without the rest of the message', async () => {
    const app = await renderFlaggedMessage([PHONE_NUMBER]);
    await pressControl('0639981234');

    await pressControl('Copy');

    await screen.findByText('Number copied');
    expect(app.services.clipboard.copyText.mock.calls).toEqual([['0639981234']]);
  });

  it('suggests Copy when the call is cancelled or cannot start', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await renderFlaggedMessage([PHONE_NUMBER]);
    await pressControl('0639981234');

    await pressControl('Call');

    expect(await screen.findByText(/^The call didn’t start/)).toBeOnTheScreen();
  });

  it('is not offered with another scheme', async () => {
    const urls = ['intent://scan', 'javascript:alert(1)//https://', 'file:///data', 'sms:81212'];

    await renderFlaggedMessage([...urls.map(url => ({ ...LINK, text: 'Other', url })), LINK]);

    await screen.findByRole('button', { name: LINK.text });
    expect(screen.queryByRole('button', { name: 'Other' })).toBeNull();
  });

  it('is fetched for a flagged message that was cached without it', async () => {
    const message = createMessage({ labels: ['link'], contactDetails: [LINK] });
    const match = { lastMessage: { ...message, contactDetails: undefined } };

    await renderChat({ messages: [message], match });

    expect(await screen.findByRole('button', { name: LINK.text })).toBeOnTheScreen();
  });
});
