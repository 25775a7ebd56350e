import { screen, waitFor } from '@testing-library/react-native';
import {
  createDelayedResponse,
  createErrorBody,
  withholdResponse,
} from '../../test/createFakeApi.js';
import { createAccount } from '../../test/fixtures/account.js';
import { createMatch, createMatchPage, createMessage } from '../../test/fixtures/chat.js';
import { createDiscoveryPage, createProfile } from '../../test/fixtures/discovery.js';
import { pressControl, renderApp } from '../../test/renderApp.jsx';
import { findTopCard } from '../../test/renderDiscover.js';
import { computeChecksum, computeMatchListChecksum } from '@wiama/common/checksums.js';

const HIDDEN_ELEMENTS = { includeHiddenElements: true };
const ACCOUNT = createAccount({ user: { locale: 'en' } });
const MATCHES = Array.from({ length: 30 }, (_value, index) => {
  const id = `match-${index}`;
  const lastMessage = index % 2 === 0 ? createMessage({ matchId: id }) : null;
  return createMatch({ id, member: { userId: `member-${index}` }, lastMessage });
});
const CURRENT_CHECKSUMS = {
  account: computeChecksum(ACCOUNT),
  matches: computeMatchListChecksum(MATCHES),
};

/** Launches the app and opens Chats, with a server whose checksum of each resource is `checksums`. */
async function launchAndOpenChats(checksums) {
  // Offline, the app sends nothing before the acks are scripted.
  const app = await renderApp({
    isOnline: false,
    account: ACCOUNT,
    responses: {
      'GET /matches': createMatchPage(MATCHES),
      'GET /discovery': createDiscoveryPage([createProfile()]),
    },
  });
  app.sockets.setAck('checksum:get', ({ resource }) => ({ checksum: checksums[resource] }));
  await app.setOnline(true);
  await waitFor(() => expect(app.sockets.getPayloads('checksum:get')).toHaveLength(2));
  await pressControl(/^Chats/, 'tab');
  await screen.findAllByTestId('clear-photo', HIDDEN_ELEMENTS);
  await waitFor(() => expect(app.api.getRequests('GET /me/unmatch-messages')).not.toEqual([]));
  return app;
}

describe('a launch followed by Chats', () => {
  it('requests each route once', async () => {
    const { api } = await launchAndOpenChats(CURRENT_CHECKSUMS);

    const paths = ['/me', '/matches', '/discovery', '/likes', '/me/unmatch-messages'];
    expect(paths.map(path => api.getRequests(`GET ${path}`).length)).toEqual([1, 1, 1, 1, 1]);
  });

  it('reloads an account that changed before the socket connected', async () => {
    const { api } = await launchAndOpenChats({ ...CURRENT_CHECKSUMS, account: 1 });

    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
  });

  it('starts with the thumbnails of 12 of 30 matches', async () => {
    const { url } = await launchAndOpenChats(CURRENT_CHECKSUMS);

    const uris = screen
      .getAllByTestId('clear-photo', HIDDEN_ELEMENTS)
      .map(image => image.props.source.uri);
    expect(uris).toEqual(Array(12).fill(`${url}/photos/match-photo-1?size=thumbnail`));
  });
});

describe('a launch without a cached account', () => {
  // Online, renderApp would wait for the account.
  async function launchApp(responses) {
    const app = await renderApp({ isOnline: false, responses });
    await app.setOnline(true);
    return app;
  }

  it('requests the first cards before the account arrives', async () => {
    const { api } = await launchApp({ 'GET /me': withholdResponse });

    await waitFor(() => expect(api.getRequests('GET /discovery')).toHaveLength(1));
  });

  it('requests the cards again if that request was refused', async () => {
    const accountResponse = createDelayedResponse();
    const { api } = await launchApp({
      'GET /me': accountResponse.script,
      'GET /discovery': createErrorBody('service_unavailable'),
    });
    await waitFor(() => expect(api.getRequests('GET /discovery')).toHaveLength(1));
    api.setResponse('GET /discovery', createDiscoveryPage([createProfile()]));

    accountResponse.sendResponse(ACCOUNT);

    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });
});
