import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import {
  createProfile,
  createSwipeHistoryPage,
  createSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const LIKED_SALMA = createProfile({ viewerAction: 'like' });
const PASSED_AWA = createProfile({ userId: 'awa', firstName: 'Awa', viewerAction: 'pass' });
const MATCH_RESPONSE = createSwipeResponse({ match: { id: 'match-1' } });

async function openList(tabName, { responses, ...options } = {}) {
  const app = await renderApp({
    responses: {
      'GET /swipes': ({ query }) =>
        createSwipeHistoryPage([query.action === 'like' ? LIKED_SALMA : PASSED_AWA]),
      'GET /profiles/salma': LIKED_SALMA,
      'GET /profiles/awa': PASSED_AWA,
      ...responses,
    },
    ...options,
  });
  await pressControl('Your choices');
  await pressControl(tabName, 'tab');
  return app;
}

async function withdrawLike() {
  await pressControl('Withdraw your like for Salma');
  await pressControl('Withdraw');
}

describe('Your choices', () => {
  it('removes the row of a withdrawn like, even if the reload fails', async () => {
    const app = await openList('Liked');
    app.api.setResponse('PUT /swipes/salma', ({ body }) => {
      app.api.setResponse('GET /swipes', createErrorBody('internal_error'));
      return createSwipeResponse(body);
    });

    await withdrawLike();

    expect(await screen.findByText('No likes waiting')).toBeOnTheScreen();
  });

  it('shows the match, with Unmatch, when the withdrawal comes too late', async () => {
    await openList('Liked', {
      responses: {
        'PUT /swipes/salma': createErrorBody('already_matched'),
        'POST /swipes': MATCH_RESPONSE,
      },
    });

    await withdrawLike();

    expect(await screen.findByRole('button', { name: 'Unmatch' })).toBeOnTheScreen();
  });

  it('opens the Match screen for a reconsidered pass', async () => {
    await openList('Passed', { responses: { 'PUT /swipes/awa': MATCH_RESPONSE } });

    await pressControl('Like Awa');

    expect(await screen.findByRole('heading', { name: 'It’s a match' })).toBeOnTheScreen();
  });

  it('changes a pass to a Super Like from Profile detail', async () => {
    const app = await openList('Passed');
    await pressControl(/^Awa, 27/);

    await pressControl('Super Like');

    await waitFor(() =>
      expect(app.api.getRequests('PUT /swipes/awa')[0].body).toEqual({ action: 'superlike' }),
    );
  });

  it('opens the Paywall for a like without a discovery', async () => {
    await openList('Passed', { account: createAccount({ quota: { discoveriesRemaining: 0 } }) });

    await pressControl('Like Awa');

    expect(await screen.findByRole('heading', { name: 'Wiama Premium' })).toBeOnTheScreen();
  });

  it('shows the error and removes the row of a member who is no longer listed', async () => {
    await openList('Passed', { responses: { 'PUT /swipes/awa': createErrorBody('not_found') } });

    await pressControl('Like Awa');

    expect(await screen.findByText(/This is no longer available/)).toBeOnTheScreen();
    expect(await screen.findByText('No profiles passed')).toBeOnTheScreen();
  });

  it('opens at the passes from an empty Discover', async () => {
    await renderApp({ responses: { 'GET /swipes': createSwipeHistoryPage([PASSED_AWA]) } });

    await pressControl('Take another look, 1 profile you passed');

    expect(await screen.findByRole('tab', { name: 'Passed', selected: true })).toBeOnTheScreen();
  });
});
