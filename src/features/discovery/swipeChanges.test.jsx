import { screen, waitFor } from '@testing-library/react-native';
import { registerCleanup } from '../../../test/cleanups.js';
import {
  createDelayedResponse,
  createErrorBody,
  withholdResponse,
} from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createMatch } from '../../../test/fixtures/chat.js';
import {
  createDiscoveryPage,
  createQuota,
  createSwipeResponse,
  scriptSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { findTopCard, renderDiscover, SALMA } from '../../../test/renderDiscover.js';

const CHANGE_ROUTE = 'PUT /swipes/salma';
const STORED_LIKE = createSwipeResponse({ action: 'like' });
const MATCHED_LIKE = createSwipeResponse({ action: 'like', match: { id: 'match-1' } });

function waitForChanges(app, expectedActions) {
  return waitFor(() =>
    expect(app.api.getRequests(CHANGE_ROUTE).map(({ body }) => body.action)).toEqual(
      expectedActions,
    ),
  );
}

/** Likes Salma. The result's `respondAfter(delayMs, body)` responds as if `delayMs` had elapsed. */
async function sendPendingLike(options) {
  const { script, sendResponse } = createDelayedResponse();
  const app = await renderDiscover({
    responses: { 'POST /swipes': script, 'GET /profiles/salma': SALMA },
    ...options,
  });
  const startTime = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(startTime);
  registerCleanup(() => clock.mockRestore());
  await pressControl(/^Salma, 27/);
  await screen.findByRole('heading', { name: 'Salma, 27' });
  await pressControl('Like');
  await waitFor(() => expect(app.getSwipes()).toHaveLength(1));
  await findTopCard('Inès');
  app.api.setResponse('POST /swipes', STORED_LIKE);

  function respondAfter(delayMs, body) {
    clock.mockReturnValue(startTime + delayMs);
    sendResponse(body);
  }
  return { ...app, respondAfter, restoreClock: () => clock.mockRestore() };
}

async function failLikeAfter(delayMs, options) {
  const app = await sendPendingLike(options);
  app.respondAfter(delayMs, createErrorBody('service_unavailable'));
  await screen.findByText(/^We couldn’t confirm your choice about Salma/);
  app.restoreClock();
  return app;
}

async function swipeOnSalma(buttonName, options) {
  const app = await renderDiscover(options);
  await pressControl(buttonName);
  await screen.findByRole('button', { name: /^Undo/ });
  return app;
}

async function undoAndPassAgain() {
  await pressControl('Undo');
  await findTopCard('Salma');
  await pressControl('Pass');
}

describe('a failed like', () => {
  it('restores the card and the counter at once', async () => {
    await failLikeAfter(100);

    expect(await findTopCard('Salma')).toBeOnTheScreen();
    expect(screen.getByText('25 left today')).toBeOnTheScreen();
  });

  it('returns under the card that the member has started to read', async () => {
    const app = await failLikeAfter(3000);
    app.api.setResponse('POST /swipes', scriptSwipeResponse());

    await pressControl('Pass');

    await waitFor(() => expect(app.getSwipes()[1]).toEqual({ toUser: 'ines', action: 'pass' }));
    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });

  it('is withdrawn by a pass if the server had stored it', async () => {
    const app = await failLikeAfter(100);

    await pressControl('Pass');

    await waitForChanges(app, ['pass']);
  });

  it('is withdrawn by a pass if it had used the last discovery', async () => {
    const app = await failLikeAfter(100);
    await app.waitForSocket();
    const quota = createQuota({ discoveriesUsed: 25, discoveriesRemaining: 0 });
    app.sockets.emitEvent('swipe:changed', { userId: 'salma', action: 'like', quota });
    await screen.findByText('0 left today');

    await pressControl('Pass');

    await waitForChanges(app, ['pass']);
  });

  it('shows its match, with Unmatch, after a pass', async () => {
    const app = await failLikeAfter(100);
    app.api.setResponse('POST /swipes', MATCHED_LIKE);

    await pressControl('Pass');

    expect(await screen.findByRole('button', { name: 'Unmatch' })).toBeOnTheScreen();
  });

  it('does not return once the socket has reported its match', async () => {
    const app = await sendPendingLike();
    await app.waitForSocket();
    app.sockets.emitEvent('match:new', { match: createMatch({ member: { userId: 'salma' } }) });
    await screen.findByRole('tab', { name: 'Chats, 1 new' });
    app.respondAfter(15_000, createErrorBody('service_unavailable'));
    app.restoreClock();

    await pressControl('Like');

    expect(await screen.findByText('No more profiles')).toBeOnTheScreen();
    expect(screen.queryByText(/^We couldn’t confirm/)).toBeNull();
  });

  it('is sent again by Retry', async () => {
    const app = await renderDiscover({
      responses: { 'POST /swipes': createErrorBody('internal_error') },
    });
    await pressControl('Like');

    await pressControl('Retry');

    await waitFor(() => expect(app.getSwipes()[1]).toEqual({ toUser: 'salma', action: 'like' }));
  });
});

describe('Undo', () => {
  it('restores a passed card without waiting for the server', async () => {
    await swipeOnSalma('Pass', { responses: { 'POST /swipes': withholdResponse } });

    await pressControl('Undo');

    expect(await findTopCard('Salma')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('accepts a pass that repeats a pending one', async () => {
    await swipeOnSalma('Pass', { responses: { 'POST /swipes': withholdResponse } });
    await undoAndPassAgain();

    await undoAndPassAgain();

    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it('lets a stored pass become a like', async () => {
    const app = await swipeOnSalma('Pass', {
      responses: { 'POST /swipes': createSwipeResponse({ action: 'pass' }) },
    });
    await pressControl('Undo');
    await findTopCard('Salma');

    await pressControl('Like');

    await waitForChanges(app, ['like']);
  });

  it('withdraws the like that used the last discovery, and restores its card', async () => {
    const quota = createQuota({ discoveriesUsed: 25, discoveriesRemaining: 0 });
    const app = await swipeOnSalma('Like', {
      account: createAccount({ quota: { discoveriesRemaining: 1 } }),
      responses: { 'POST /swipes': { ...STORED_LIKE, quota } },
    });

    await pressControl('Undo');

    expect(await findTopCard('Salma')).toBeOnTheScreen();
    await waitForChanges(app, ['pass']);
  });

  it('withdraws a like in flight only after its response', async () => {
    const app = await sendPendingLike();
    await pressControl('Undo');
    await screen.findByRole('button', { name: 'Undo', busy: true });
    const postCountBeforeResponse = app.getSwipes().length;

    app.respondAfter(100, STORED_LIKE);

    await waitForChanges(app, ['pass']);
    expect(postCountBeforeResponse).toBe(1);
  });

  it('does not restore the card when the withdrawal fails', async () => {
    await swipeOnSalma('Like', {
      responses: { 'POST /swipes': STORED_LIKE, [CHANGE_ROUTE]: createErrorBody('internal_error') },
    });

    await pressControl('Undo');

    await screen.findByRole('button', { name: 'Retry' });
    expect(await findTopCard('Inès')).toBeOnTheScreen();
  });

  it('offers Unmatch for a like that has matched', async () => {
    await renderDiscover({
      responses: { 'POST /swipes': MATCHED_LIKE, 'GET /profiles/salma': SALMA },
    });
    await pressControl('Like');
    await pressControl('Keep swiping');

    await pressControl('Undo');
    await pressControl('Unmatch');

    expect(await screen.findByRole('heading', { name: 'Unmatch Salma?' })).toBeOnTheScreen();
  });

  it('is offered after the last card', async () => {
    await swipeOnSalma('Pass', { responses: { 'GET /discovery': createDiscoveryPage([SALMA]) } });

    await pressControl('Undo, See Salma again');

    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });

  it('is not offered for a member who has since been blocked', async () => {
    const app = await swipeOnSalma('Pass');
    await app.waitForSocket();

    app.sockets.emitEvent('member:hidden', { userId: 'salma' });

    await waitFor(() => expect(screen.queryAllByLabelText('Undo').length).toBe(0));
  });
});
