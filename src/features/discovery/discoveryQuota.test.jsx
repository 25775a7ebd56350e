import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createQuota, scriptSwipeResponse } from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { findTopCard, renderDiscover } from '../../../test/renderDiscover.js';

function waitForStoredText(expectedText) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.join()).toContain(expectedText);
  });
}

describe('the quota', () => {
  it('sends the 25th swipe and opens the Paywall on the 26th', async () => {
    const app = await renderDiscover({
      account: createAccount({ quota: { discoveriesRemaining: 1 } }),
      responses: {
        'POST /swipes': scriptSwipeResponse({ quota: createQuota({ discoveriesRemaining: 0 }) }),
      },
    });
    await pressControl('Like');
    await findTopCard('Inès');
    await screen.findByText('0 left today');

    await pressControl('Like');

    expect(await screen.findByText(/You’ve seen today’s 25 profiles/)).toBeOnTheScreen();
    await waitFor(() => expect(app.getSwipes()).toEqual([{ toUser: 'salma', action: 'like' }]));
  });

  it('ignores a GET /me that was computed before the latest swipe', async () => {
    const quota = createQuota({ discoveriesUsed: 2, discoveriesRemaining: 23 });
    const app = await renderDiscover({
      responses: { 'POST /swipes': scriptSwipeResponse({ quota }) },
    });
    await app.waitForSocket();
    await pressControl('Pass');
    await screen.findByText('23 left today');
    app.api.setResponse(
      'GET /me',
      createAccount({
        profile: { city: 'Annecy' },
        quota: { discoveriesUsed: 1, discoveriesRemaining: 24 },
      }),
    );

    app.sockets.emitEvent('account:changed', {});

    await screen.findByText(/Annecy/);
    expect(screen.getByText('23 left today')).toBeOnTheScreen();
  });

  it('counts a swipe once when its event precedes its response', async () => {
    const app = await renderDiscover({
      responses: { 'POST /swipes': withholdResponse },
    });
    await app.waitForSocket();
    await pressControl('Pass');
    await screen.findByText('24 left today');
    const quota = createQuota({ discoveriesUsed: 5, discoveriesRemaining: 20 });

    app.sockets.emitEvent('swipe:changed', { userId: 'salma', action: 'pass', quota });

    expect(await screen.findByText('20 left today')).toBeOnTheScreen();
  });

  it('keeps its count after an offline restart', async () => {
    const quota = createQuota({ discoveriesUsed: 7, discoveriesRemaining: 18 });
    const app = await renderDiscover({
      responses: { 'POST /swipes': scriptSwipeResponse({ quota }) },
    });
    await pressControl('Pass');
    await waitForStoredText('"discoveriesRemaining":18');
    app.setOnline(false);

    await app.restartApp();

    expect(await screen.findByText('18 left today')).toBeOnTheScreen();
  });

  it('restores the card after discovery_quota_exceeded', async () => {
    await renderDiscover({
      responses: { 'POST /swipes': createErrorBody('discovery_quota_exceeded') },
    });
    await pressControl('Like');
    await screen.findByText(/You’ve seen today’s 25 profiles/);

    await pressControl('Close');

    expect(await findTopCard('Salma')).toBeOnTheScreen();
  });

  it.each([
    ['opens the Paywall for a free member', false, /You get another at midnight/],
    ['shows the reset time to a Premium member', true, /You get more at midnight/],
  ])('%s without a Super Like', async (_description, isPremium, expectedText) => {
    await renderDiscover({
      account: createAccount({ user: { isPremium }, quota: { superLikesRemaining: 0 } }),
    });

    await pressControl('Super Like');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
