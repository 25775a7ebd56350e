import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDelayedResponse, createErrorBody } from '../../../test/createFakeApi.js';
import { createProfile, createSwipeResponse } from '../../../test/fixtures/discovery.js';
import { createLikesPage } from '../../../test/fixtures/likes.js';
import { OPTIONAL_ANSWERS } from '../../../test/fixtures/profile.js';
import { createPremiumAccount } from '../../../test/fixtures/subscription.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { renderDiscover } from '../../../test/renderDiscover.js';

const SALMA = createProfile({ hasSuperLikedViewer: true });
const AWA = createProfile({ userId: 'awa', firstName: 'Awa' });

async function openPremiumGrid(responses) {
  const app = await renderApp({
    account: createPremiumAccount(),
    responses: {
      'GET /likes': createLikesPage([SALMA, AWA]),
      'GET /profiles/salma': SALMA,
      ...responses,
    },
  });
  await pressControl(/^Liked you/, 'tab');
  return app;
}

function waitForTileRemoval(firstName) {
  return waitFor(() => expect(screen.queryAllByText(firstName).length).toBe(0));
}

describe('Liked you for a free member', () => {
  it("presents the server's maximum count as a lower bound", async () => {
    await renderApp({ responses: { 'GET /likes': createLikesPage([], { likeCount: 1000 }) } });

    await pressControl(/^Liked you/, 'tab');

    expect(await screen.findByText(/^At least 1,000 people/)).toBeOnTheScreen();
  });

  it('raises the badge for a like that arrives during the first GET /likes', async () => {
    const { script, sendResponse } = createDelayedResponse();
    const app = await renderDiscover({ responses: { 'GET /likes': script } });
    await app.waitForSocket();
    await waitFor(() => expect(app.api.getRequests('GET /likes')).toHaveLength(1));
    app.api.setResponse('GET /likes', createLikesPage([], { likeCount: 1 }));

    app.sockets.emitEvent('likes:changed', {});
    await waitFor(() => expect(app.api.getRequests('POST /discovery/status')).toHaveLength(1));
    sendResponse(createLikesPage([]));

    expect(await screen.findByRole('tab', { name: 'Liked you, 1 new' })).toBeOnTheScreen();
  });

  it('opens the Paywall from the tab badge and the placeholders', async () => {
    await renderApp({ responses: { 'GET /likes': createLikesPage([], { likeCount: 3 }) } });
    await pressControl('Liked you, 3 new', 'tab');

    await pressControl('3 hidden profiles, shown with Premium');

    expect(await screen.findByText(/waiting for your answer/)).toBeOnTheScreen();
  });
});

describe('Liked you for a Premium member', () => {
  it('opens a profile from its tile', async () => {
    await openPremiumGrid();

    await pressControl('Salma, 27, Pharmacist, Lyon, 90% compatible, sent you a Super Like');

    expect(await screen.findByText('Why you’re compatible')).toBeOnTheScreen();
  });

  it('quotes the first prompt on a tile, and reads it out with its title', async () => {
    await openPremiumGrid({ 'GET /likes': createLikesPage([createProfile(OPTIONAL_ANSWERS)]) });

    expect(await screen.findByText('Jumu’ah, then a long lunch.')).toBeOnTheScreen();
    expect(screen.getByHintText(/^A Friday in our home would be…/)).toBeOnTheScreen();
  });

  it("shows the server's order for Best match", async () => {
    await openPremiumGrid({
      'GET /likes': ({ query }) =>
        createLikesPage(query.sort === 'score' ? [AWA, SALMA] : [SALMA, AWA]),
    });
    await pressControl('Sort by: Newest');

    await pressControl('Best match', 'radio');

    const [firstName] = await screen.findAllByText(/^(Awa|Salma)$/);
    expect(firstName).toHaveTextContent('Awa');
  });

  it('opens the Match screen after a like', async () => {
    await openPremiumGrid({ 'POST /swipes': createSwipeResponse({ match: { id: 'match-1' } }) });

    await pressControl('Like Salma');

    expect(await screen.findByText('It’s a match')).toBeOnTheScreen();
  });

  it('opens one Match screen for two likes in flight', async () => {
    const responders = [];
    const app = await openPremiumGrid({
      'POST /swipes': () => new Promise(resolve => responders.push(resolve)),
      'GET /profiles/awa': AWA,
    });
    await pressControl('Like Salma');
    await pressControl('Like Awa');
    await waitFor(() => expect(responders).toHaveLength(2));
    responders[0](createSwipeResponse({ match: { id: 'match-1' } }));
    await screen.findByText('It’s a match');
    app.api.setResponse('GET /likes', createLikesPage([]));

    responders[1](createSwipeResponse({ match: { id: 'match-2' } }));

    await screen.findByLabelText('Liked you', { includeHiddenElements: true });
    expect(screen.getAllByText('It’s a match', { includeHiddenElements: true }).length).toBe(1);
  });

  it('decrements the count after a pass', async () => {
    const app = await openPremiumGrid({
      'POST /swipes'() {
        app.api.setResponse('GET /likes', createLikesPage([SALMA]));
        return createSwipeResponse({ action: 'pass' });
      },
    });

    await pressControl('Pass on Awa');

    expect(await screen.findByRole('tab', { name: 'Liked you, 1 new' })).toBeOnTheScreen();
  });

  it('removes the tile after a pass', async () => {
    const app = await openPremiumGrid({ 'POST /swipes': createSwipeResponse({ action: 'pass' }) });

    await pressControl('Pass on Awa');

    await waitForTileRemoval('Awa');
    await waitFor(() =>
      expect(app.api.getRequests('POST /swipes')[0].body).toEqual({
        toUser: 'awa',
        action: 'pass',
      }),
    );
  });

  async function likePausedSender() {
    const app = await openPremiumGrid({
      'GET /likes': createLikesPage([AWA]),
      'POST /swipes'() {
        app.api.setResponse('GET /likes', createLikesPage([]));
        return createErrorBody('not_found');
      },
    });
    await pressControl('Like Awa');
    await screen.findByText(/This is no longer available/);
    return app;
  }

  it('shows the empty state after a like on the only sender, who has paused', async () => {
    await likePausedSender();

    expect(await screen.findByText('No new likes')).toBeOnTheScreen();
  });

  it('shows the tile of that sender again after the pause', async () => {
    const app = await likePausedSender();
    await pressControl('Discover', 'tab');
    await screen.findByText('No more profiles');
    app.api.setResponse('GET /likes', createLikesPage([AWA]));

    await pressControl(/^Liked you/, 'tab');

    expect(await screen.findByText('Awa')).toBeOnTheScreen();
  });

  it('removes a blocked member even if the reload fails', async () => {
    const app = await openPremiumGrid();
    await screen.findByText('Awa');
    await app.waitForSocket();
    app.api.setResponse('GET /likes', createErrorBody('internal_error'));

    app.sockets.emitEvent('member:hidden', { userId: 'awa' });

    await waitForTileRemoval('Awa');
    expect(screen.getByText('Salma')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the grid', async () => {
    const firstPage = createLikesPage([SALMA], { likeCount: 2, nextCursor: 'page-2' });
    await openPremiumGrid({
      'GET /likes': ({ query }) => (query.cursor === 'page-2' ? createLikesPage([AWA]) : firstPage),
    });

    fireEvent(await screen.findByTestId('like-grid'), 'endReached');

    expect(await screen.findByText('Awa')).toBeOnTheScreen();
  });
});
