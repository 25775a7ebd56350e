import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openDatabase } from '../src/database/openDatabase.js';
import { USER_ID } from './fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  createMessage,
  createMessagePage,
  createReadReceipt,
  MATCH_ID,
} from './fixtures/chat.js';
import { pressControl, renderApp } from './renderApp.jsx';
import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

export const MESSAGES_ROUTE = `GET /matches/${MATCH_ID}/messages`;

/** Returns the messages from `firstSequence` to `lastSequence`. */
export function createMessages(firstSequence, lastSequence) {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_value, index) =>
    createMessage({ sequence: firstSequence + index }),
  );
}

/** Returns an ack script for message:send that numbers the messages from `firstSequence`. */
export function createSendAck(firstSequence = 1) {
  let sequence = firstSequence;
  return payload => createMessage({ ...payload, senderId: USER_ID, sequence: sequence++ });
}

function createHistoryScript(messages) {
  return ({ query: { beforeSequence = Infinity } }) => {
    const page = messages
      .filter(({ sequence }) => sequence < beforeSequence)
      .slice(-MESSAGE_PAGE_SIZE);
    return createMessagePage(page, { hasMore: page[0]?.sequence > 1 });
  };
}

/** Renders the Chats tab with one match, Salma, whose chat ends with `options.messages`. */
export async function renderChatList({ messages = [], match, responses, ...options } = {}) {
  const app = await renderApp({
    ...options,
    responses: {
      'GET /matches': createMatchPage([createMatch({ lastMessage: messages.at(-1), ...match })]),
      [MESSAGES_ROUTE]: createHistoryScript(messages),
      ...responses,
    },
  });
  app.sockets.setAck('message:send', createSendAck((messages.at(-1)?.sequence ?? 0) + 1));
  app.sockets.setAck(
    'message:read',
    createReadReceipt({ readerId: USER_ID, previousVersion: 0, version: 0 }),
  );
  // The socket's connection causes a second request, since the default ack has no checksum.
  await app.waitForSocket();
  await waitFor(() => expect(app.api.getRequests('GET /matches').length).toBeGreaterThan(1));
  await pressControl(/^Chats/, 'tab');
  return app;
}

export async function openChat() {
  await pressControl(/^Salma,/);
  await screen.findByLabelText('Your message');
}

/** Like renderChatList, then opens the chat and waits for its messages. */
export async function renderChat(options = {}) {
  const app = await renderChatList(options);
  await openChat();
  const expectedCount = Math.min(options.messages?.length ?? 0, 2);
  await waitFor(() => expect(listMessageLabels().length).toBeGreaterThanOrEqual(expectedCount));
  return app;
}

export function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Your message'), text);
}

/** Sends `text` and waits for its bubble. */
export async function sendText(text) {
  typeText(text);
  await pressControl('Send');
  await within(await screen.findByTestId('message-list')).findByText(text);
}

/** Returns what a screen reader says for each rendered message, oldest first. */
export function listMessageLabels() {
  const list = screen.queryByTestId('message-list');
  const messages = list ? within(list).queryAllByLabelText(/^(You|Salma),/) : [];
  return messages.map(message => message.props['aria-label']).reverse();
}

/** Runs the screen reader action `actionName` of the first message. 'activate' opens its menu. */
export function runMessageAction(actionName) {
  const message = screen.getByRole('button', { name: /^Salma, Message 1,/ });
  fireEvent(message, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Reopens the member's database, and resolves to the number of records in all of its tables. */
export async function countStoredRecords({ services }) {
  const database = openDatabase(services, USER_ID);
  const tableNames = Object.keys(database.schema.tables);
  const records = await Promise.all(tableNames.map(name => database.get(name).query().fetch()));
  return records.flat().length;
}
