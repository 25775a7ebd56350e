import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMatch } from '../../../test/fixtures/chat.js';
import {
  createDiscoveryPage,
  createProfile,
  createQuota,
  createStatusResponse,
  scriptSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { createLikesPage } from '../../../test/fixtures/likes.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { findTopCard, INES, renderDiscover, SALMA } from '../../../test/renderDiscover.js';

const MARYAM = createProfile({ userId: 'maryam', firstName: 'Maryam' });

describe('a swipe', () => {
  it('shows the next card and decrements the counter before the response', async () => {
    await renderDiscover({ responses: { 'POST /swipes': withholdResponse } });

    await pressControl('Pass');

    expect(await findTopCard('Inès')).toBeOnTheScreen();
    expect(await screen.findByText('24 left today')).toBeOnTheScreen();
  });

  it('can be sent with a screen-reader action', async () => {
    const app = await renderDiscover();

    fireEvent(await findTopCard('Salma'), 'accessibilityAction', {
      nativeEvent: { actionName: 'superlike' },
    });

    await waitFor(() =>
      expect(app.getSwipes()).toEqual([{ toUser: 'salma', action: 'superlike' }]),
    );
  });

  it('drops the card of a member who is no longer available', async () => {
    await renderDiscover({ responses: { 'POST /swipes': createErrorBody('not_found') } });

    await pressControl('Like');

    await screen.findByText(/This is no longer available/);
    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it("does not reload a free member's like count", async () => {
    const quota = createQuota({ discoveriesRemaining: 10 });
    const app = await renderDiscover({
      responses: { 'POST /swipes': scriptSwipeResponse({ quota }) },
    });

    await pressControl('Pass');

    // A reload would reach the server before the second swipe.
    await screen.findByText('10 left today');
    await pressControl('Pass');
    await waitFor(() => expect(app.getSwipes()).toHaveLength(2));
    expect(app.api.getRequests('GET /likes')).toHaveLength(1);
  });

  it('is disabled offline', async () => {
    const app = await renderDiscover();

    app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Like' })).toBeDisabled();
    await waitFor(() => expect(getByGestureTestId('card-drag-salma').config.enabled).toBe(false));
  });
});

describe('paging', () => {
  function renderTwoPages(getSecondPage) {
    const firstPage = createDiscoveryPage([SALMA], { nextCursor: 'second-page' });
    return renderDiscover({
      responses: { 'GET /discovery': ({ query }) => (query.cursor ? getSecondPage() : firstPage) },
    });
  }

  it('loads the next page and its photos before the stack is empty', async () => {
    await renderTwoPages(() => createDiscoveryPage([INES, MARYAM]));

    await waitFor(() =>
      expect(screen.getAllByTestId('blurred-photo', { includeHiddenElements: true }).length).toBe(
        3,
      ),
    );
  });

  it('does not repeat a card whose swipe is in flight', async () => {
    const app = await renderTwoPages(() => createDiscoveryPage([SALMA, INES]));
    app.api.setResponse('POST /swipes', withholdResponse);

    await pressControl('Like');

    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it('offers Retry, and not the empty state, when the next page fails', async () => {
    const getSecondPage = jest.fn(() => createErrorBody('internal_error'));
    await renderTwoPages(getSecondPage);
    await pressControl('Pass');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    getSecondPage.mockReturnValue(createDiscoveryPage([INES]));

    fireEvent.press(retryButton);

    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });
});

describe('Discover', () => {
  it('drops a member who was blocked on another phone', async () => {
    const app = await renderDiscover();
    await app.waitForSocket();

    app.sockets.emitEvent('member:hidden', { userId: 'salma' });

    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it('drops a member who was matched on another phone', async () => {
    const app = await renderDiscover();
    await app.waitForSocket();
    app.api.setResponse('GET /matches', withholdResponse);

    app.sockets.emitEvent('match:new', { match: createMatch({ member: { userId: 'salma' } }) });

    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it('applies a swipe from another phone to the cards and the counter', async () => {
    const app = await renderDiscover();
    await app.waitForSocket();
    const quota = createQuota({ discoveriesUsed: 5, discoveriesRemaining: 20 });

    app.sockets.emitEvent('swipe:changed', { userId: 'salma', action: 'pass', quota });

    expect(await findTopCard('Inès')).toBeOnTheScreen();
    expect(screen.getByText('20 left today')).toBeOnTheScreen();
  });

  it.each([
    ['the filters change on another phone', {}, { preferences: { maxDistanceKm: 5 } }],
    ['a scored answer changes on another phone', {}, { profile: { practiceLevel: 1 } }],
    ['a change of gender is approved', { profile: { unpublishedFields: ['gender'] } }, {}],
  ])('replaces its cards after %s', async (_cause, initialOverrides, changedOverrides) => {
    const app = await renderDiscover({ account: createAccount(initialOverrides) });
    await app.waitForSocket();
    app.api.setResponse('GET /me', createAccount(changedOverrides));
    app.api.setResponse('GET /discovery', createDiscoveryPage([MARYAM]));

    app.sockets.emitEvent('account:changed', {});

    expect(await findTopCard('Maryam')).toBeOnTheScreen();
  });

  it('replaces its cards after filters are saved without a response', async () => {
    const app = await renderDiscover();
    await app.waitForSocket();
    app.api.setResponse('PATCH /me/preferences', () => {
      app.api.setResponse('GET /me', createAccount({ preferences: { maxDistanceKm: 5 } }));
      app.api.setResponse('GET /discovery', createDiscoveryPage([MARYAM]));
      return createErrorBody('service_unavailable');
    });
    await pressControl(/^Filters/);

    await pressControl(/^Show/);

    expect(await screen.findByTestId('card-maryam', { includeHiddenElements: true })).toBeTruthy();
  });

  it.each([
    ['likes:changed', sockets => sockets.emitEvent('likes:changed', {})],
    ['a reconnection', sockets => sockets.dropConnections()],
  ])('stars a loaded card and raises the badge after %s', async (_cause, sendEvent) => {
    const app = await renderDiscover();
    await app.waitForSocket();
    const statuses = createStatusResponse([{ ...SALMA, hasSuperLikedViewer: true }, INES]);
    app.api.setResponse('POST /discovery/status', statuses);
    app.api.setResponse('GET /likes', createLikesPage([], { likeCount: 1 }));

    sendEvent(app.sockets);

    expect(await screen.findByLabelText(/^Salma, 27, Sent you a Super Like/)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Liked you, 1 new' })).toBeOnTheScreen();
  });

  it('replaces its error with the cards when the socket reconnects', async () => {
    const app = await renderApp({
      responses: { 'GET /discovery': createErrorBody('service_unavailable') },
    });
    await screen.findByRole('button', { name: 'Retry' });
    await app.waitForSocket();
    app.api.setResponse('GET /discovery', createDiscoveryPage([SALMA]));

    app.sockets.dropConnections();

    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });

  it('opens Filters from the empty state', async () => {
    await renderApp();

    await pressControl('Widen filters');

    expect(await screen.findByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
  });

  it('refetches an empty stack when the app returns to the foreground', async () => {
    const app = await renderApp();
    await screen.findByText('No more profiles');
    app.api.setResponse('GET /discovery', createDiscoveryPage([SALMA]));

    app.setAppState('background');
    app.setAppState('active');

    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });

  it('shows the verification button instead of cards after a rejected selfie', async () => {
    await renderApp({
      account: createAccount({ profile: { verification: 'rejected' } }),
      responses: { 'GET /discovery': createDiscoveryPage([SALMA]) },
    });

    expect(await screen.findByRole('button', { name: 'Verify my profile' })).toBeEnabled();
    expect(screen.queryAllByLabelText(/^Salma/)).toEqual([]);
  });
});
