import { screen, waitFor } from '@testing-library/react-native';
import { createFakeSubscriptions } from '../../../dev/fakeSubscriptions.js';
import {
  createDelayedResponse,
  createErrorBody,
  withholdResponse,
} from '../../../test/createFakeApi.js';
import { createAccount, USER_ID } from '../../../test/fixtures/account.js';
import { createLikesPage } from '../../../test/fixtures/likes.js';
import { createPremiumAccount } from '../../../test/fixtures/subscription.js';
import { pressTwice } from '../../../test/pressTwice.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const UPLOAD_ROUTE = 'PUT /me/subscription';
const BUY_LABEL = 'Buy for €53.94';
const WELCOME_TEXT = 'Welcome to Wiama Premium.';

async function pressUnlockButton() {
  await pressControl(/^Liked you/, 'tab');
  await pressControl('See who liked you');
}

/** Makes the server store `account` when it receives a receipt. */
function acceptUploads({ api }, account = createPremiumAccount()) {
  api.setResponse(UPLOAD_ROUTE, () => {
    api.setResponse('GET /me', account);
    return account;
  });
}

async function openPaywall({ uploadResponse = createPremiumAccount(), services } = {}) {
  const app = await renderApp({
    services,
    responses: {
      'GET /likes': createLikesPage([], { likeCount: 1 }),
      [UPLOAD_ROUTE]: uploadResponse,
    },
  });
  await pressUnlockButton();
  return app;
}

/** Buys in the phone's store account without calling the app's entitlement listener. */
function purchaseOutsideApp(accountId) {
  const subscriptions = createFakeSubscriptions();
  subscriptions.setAccountId(accountId);
  return subscriptions.purchase('premium_1_month');
}

async function purchaseWithFailingUpload() {
  const app = await openPaywall({ uploadResponse: createErrorBody('service_unavailable') });
  await pressControl(BUY_LABEL);
  await screen.findByText(/^Your payment went through/);
  return app;
}

describe('Buy', () => {
  it('uploads the receipt and returns to the previous screen', async () => {
    const app = await openPaywall();

    await pressControl(BUY_LABEL);

    await screen.findByText(WELCOME_TEXT);
    const { receipt } = await app.services.subscriptions.entitlement();
    expect(app.api.getRequests(UPLOAD_ROUTE)[0].body).toEqual({ receipt });
    expect(await screen.findByRole('tab', { name: /^Liked you/ })).toBeSelected();
  });

  it('starts one purchase for a double tap', async () => {
    const app = await openPaywall();
    const purchase = jest.spyOn(app.services.subscriptions, 'purchase');

    await pressTwice(BUY_LABEL);

    await screen.findByText(WELCOME_TEXT);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t go through/],
    ['deferred', /^Your payment is awaiting approval/],
  ])('explains a %s purchase and uploads nothing', async (outcome, expectedText) => {
    const app = await openPaywall();
    app.services.subscriptions.setNextPurchaseOutcome(outcome);

    await pressControl(BUY_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(app.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('gives the support address when the server refuses the receipt', async () => {
    await openPaywall({ uploadResponse: createErrorBody('receipt_invalid') });

    await pressControl(BUY_LABEL);

    expect(await screen.findByText(/charged, write to support@wiama.example/)).toBeOnTheScreen();
  });

  it('is disabled offline, as is Restore', async () => {
    const app = await openPaywall();
    await screen.findByRole('button', { name: BUY_LABEL });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('disables Close until the receipt has been uploaded', async () => {
    await openPaywall({ uploadResponse: withholdResponse });

    await pressControl(BUY_LABEL);

    expect(await screen.findByRole('button', { name: 'Close', disabled: true })).toBeDisabled();
  });
});

describe('Restore', () => {
  it("activates this account's earlier purchase", async () => {
    await openPaywall();
    await purchaseOutsideApp(USER_ID);

    await pressControl('Restore');

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it('shows a notice when there is no subscription to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(
      await screen.findByText('We found no active subscription to restore.'),
    ).toBeOnTheScreen();
  });

  it("never uploads another account's receipt, at launch or on request", async () => {
    await purchaseOutsideApp('other-user');
    const app = await openPaywall();

    await pressControl('Restore');

    expect(await screen.findByText(/belongs to another Wiama account/)).toBeOnTheScreen();
    expect(app.api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });
});

describe('a failed receipt upload', () => {
  it('is retried without any action from the member', async () => {
    const app = await purchaseWithFailingUpload();
    await waitFor(() => expect(app.api.getRequests(UPLOAD_ROUTE).length).toBeGreaterThan(1));

    acceptUploads(app);

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it('is retried after a restart', async () => {
    const app = await purchaseWithFailingUpload();
    const acceptUpload = jest.fn(() => createPremiumAccount());

    await app.restartApp();
    app.api.setResponse(UPLOAD_ROUTE, acceptUpload);

    await waitFor(() => expect(acceptUpload).toHaveBeenCalled());
    expect(acceptUpload.mock.calls[0][0].body).toEqual(app.api.getRequests(UPLOAD_ROUTE)[0].body);
  });

  it('does not let Buy charge a second time', async () => {
    const app = await purchaseWithFailingUpload();
    const purchase = jest.spyOn(app.services.subscriptions, 'purchase');
    await pressControl('Close');
    await pressUnlockButton();

    await pressControl(BUY_LABEL);

    await screen.findByRole('button', { name: 'Activate now' });
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('a change in the store', () => {
  it('closes the Paywall when a deferred purchase is approved', async () => {
    const app = await openPaywall();
    await screen.findByRole('button', { name: BUY_LABEL });
    acceptUploads(app);

    await app.services.subscriptions.grantPremium();

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  async function pauseProfileDuringUpload() {
    const { script, sendResponse } = createDelayedResponse();
    const app = await renderApp({
      responses: {
        [UPLOAD_ROUTE]: script,
        'PATCH /me': createAccount({ user: { isPaused: true } }),
      },
    });
    await pressControl('Profile', 'tab');
    await pressControl('Settings');
    await app.waitForSocket();
    await app.services.subscriptions.grantPremium();
    await waitFor(() => expect(app.api.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
    await pressControl('Pause my profile, Off');
    await pressControl('Pause profile');
    return { ...app, finishUpload: sendResponse };
  }

  it('does not delay a save of the account while the store hangs', async () => {
    await pauseProfileDuringUpload();

    expect(await screen.findByRole('button', { name: 'Pause my profile, On' })).toBeOnTheScreen();
  });

  it('does not replace a later save with the response to its upload', async () => {
    const app = await pauseProfileDuringUpload();
    await screen.findByRole('button', { name: 'Pause my profile, On' });
    const reloadAccount = jest.fn(withholdResponse);
    app.api.setResponse('GET /me', reloadAccount);

    app.finishUpload(createPremiumAccount());

    await waitFor(() => expect(reloadAccount).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Pause my profile, On' })).toBeOnTheScreen();
  });

  it('locks Liked you again after a lapse', async () => {
    const app = await renderApp({
      account: createPremiumAccount(),
      responses: { 'GET /likes': createLikesPage([], { likeCount: 1 }) },
    });
    await pressControl(/^Liked you/, 'tab');
    acceptUploads(app, createAccount());

    await app.services.subscriptions.lapsePremium();

    expect(await screen.findByRole('button', { name: 'See who liked you' })).toBeOnTheScreen();
  });
});
