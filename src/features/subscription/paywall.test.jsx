import { screen } from '@testing-library/react-native';
import { createFakeSubscriptions } from '../../../dev/fakeSubscriptions.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createDiscoveryPage, createProfile } from '../../../test/fixtures/discovery.js';
import { createLikesPage } from '../../../test/fixtures/likes.js';
import { createPremiumAccount } from '../../../test/fixtures/subscription.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { unavailableSubscriptions } from '../../services/device/unavailableSubscriptions.js';
import { MAX_LIKE_COUNT } from '@wiama/common/limits.js';

const HIDDEN_PROFILE_TEXT = /nobody sees your profile or your likes/;
const UNAVAILABLE_TITLE = 'Premium isn’t on sale in this version';

async function openFromProfile() {
  await pressControl('Profile', 'tab');
  await pressControl(/^Wiama Premium/);
  await screen.findByRole('heading', { name: 'Wiama Premium' });
}

describe('the hero', () => {
  it.each([
    [0, 'More ways to find the person you’ll marry.'],
    [7, '7 people are waiting for your answer.'],
    [MAX_LIKE_COUNT, /^At least [\d,]+ people are waiting for your answer/],
  ])('with %i likes reads %s', async (likeCount, expectedText) => {
    await renderApp({ responses: { 'GET /likes': createLikesPage([], { likeCount }) } });

    await openFromProfile();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the packages', () => {
  it('show the price and renewal terms of the chosen one', async () => {
    await renderApp();
    await openFromProfile();

    await pressControl('1 month, €14.99, billed monthly', 'radio');

    expect(await screen.findByRole('button', { name: 'Buy for €14.99' })).toBeEnabled();
    expect(screen.getByText('Renews at €14.99 every month until you cancel.')).toBeOnTheScreen();
  });

  it('appear on Retry after they fail to load', async () => {
    const subscriptions = createFakeSubscriptions();
    jest.spyOn(subscriptions, 'getPackages').mockRejectedValueOnce(new Error('Scripted failure'));
    await renderApp({ services: { subscriptions } });
    await openFromProfile();

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Buy for €53.94' })).toBeEnabled();
  });
});

describe('the hidden profile warning', () => {
  it('is shown while the selfie is pending', async () => {
    await renderApp({ account: createAccount({ profile: { verification: 'pending' } }) });

    await openFromProfile();

    expect(screen.getByText(HIDDEN_PROFILE_TEXT)).toBeOnTheScreen();
  });

  it('is absent for a visible profile', async () => {
    await renderApp();

    await openFromProfile();

    expect(screen.queryAllByText(HIDDEN_PROFILE_TEXT).length).toBe(0);
  });
});

describe('the Paywall without billing', () => {
  const services = { subscriptions: unavailableSubscriptions };

  it('offers no Retry, Restore or purchase', async () => {
    await renderApp({ services });

    await openFromProfile();

    const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(buttonNames).toEqual(['Close', 'Continue']);
  });

  it('opens from the daily limit, and shows when it resets', async () => {
    const account = createAccount({ quota: { discoveriesUsed: 25, discoveriesRemaining: 0 } });
    const discoveryPage = { ...createDiscoveryPage([createProfile()]), quota: account.quota };
    await renderApp({ services, account, responses: { 'GET /discovery': discoveryPage } });

    await pressControl('Like');

    await screen.findByText(UNAVAILABLE_TITLE);
    expect(screen.getByText(/You get 25 more at midnight/)).toBeOnTheScreen();
  });

  it('opens from a locked filter', async () => {
    await renderApp({ services });
    await pressControl(/^Filters/);

    await pressControl(/^Practice level/);

    expect(await screen.findByText('Advanced filters are part of Premium.')).toBeOnTheScreen();
  });

  it('opens from Liked you, and shows where those members appear', async () => {
    const responses = { 'GET /likes': createLikesPage([], { likeCount: 2 }) };
    await renderApp({ services, responses });
    await pressControl(/^Liked you/, 'tab');

    await pressControl('See who liked you');

    expect(await screen.findByText(/fit your filters appear in Discover/)).toBeOnTheScreen();
  });

  it('shows that granted Premium does not renew', async () => {
    await renderApp({ services, account: createPremiumAccount() });

    await openFromProfile();

    expect(screen.getByText('Active until 1 January 2100')).toBeOnTheScreen();
    expect(screen.getByText(/It doesn’t renew/)).toBeOnTheScreen();
  });
});
