import { createQuotaUsage } from '../../server/test/support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../../server/test/support/factories.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { runSimulation } from '../support/fixtures.js';
import { defineScenes } from './support/defineScenes.js';

const SENDER_PROFILES = [
  { firstName: 'Inès', city: 'Villeurbanne', birthDate: '1999-02-11', practiceLevel: 3 },
  { firstName: 'Awa', city: 'Vénissieux', birthDate: '1996-09-30', prayer: 'most_days' },
  { firstName: 'Fatima-Zahra', city: 'Caluire-et-Cuire', priorities: ['faith', 'travel'] },
  { firstName: 'Khady', birthDate: '2000-05-04', marriageTimeline: '1_to_2y' },
  { firstName: 'Nour', birthDate: '1998-12-20', diet: 'mostly_halal' },
];

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function pressBuyButton(page, t) {
  return page.getByRole('button', { name: t('subscription.buy', { price: '' }) }).click();
}

// The reload removes the welcome toast from the next screenshots.
async function completePurchase(page, t) {
  await pressBuyButton(page, t);
  await page.getByText(t('subscription.welcome')).waitFor();
  await page.reload();
}

async function createMemberWithUsage(server, usage) {
  const member = await createMan(server);
  await createWoman(server);
  await createQuotaUsage(server, member, usage);
  return member;
}

function openLikedYou(page, t) {
  return page.getByRole('tab', { name: t('common.tabs.LikedYou') }).click();
}

async function createIncomingLikes(server, member) {
  for (const profile of SENDER_PROFILES) {
    const photos = await createPortraitPhotos(profile.firstName, 'female');
    const sender = await createWoman(server, { profile, photos });
    await createSwipe(server, sender, member, profile.firstName === 'Inès' ? 'superlike' : 'like');
  }
}

defineScenes({
  async Filters({ server, openApp, t, captureScreen }) {
    const page = await openApp(
      await createMan(server, { preferences: { ageMin: 24, ageMax: 34 } }),
    );
    const getFilterRow = name =>
      page.getByRole('button', { name: t(`preferences.filters.${name}`) });
    await pressButton(page, t('discovery.filters'));
    await getFilterRow('practiceLevels').waitFor();
    await captureScreen(page, 'filters-locked');

    await getFilterRow('practiceLevels').click();
    await page.getByRole('radio').first().click();
    await captureScreen(page, 'paywall-filters');

    await completePurchase(page, t);
    await pressButton(page, t('discovery.filters'));
    await page.getByText(t('preferences.softFilters')).waitFor();
    await getFilterRow('practiceLevels').click();
    await page.getByRole('checkbox').nth(3).click();
    await page.getByRole('checkbox').nth(4).click();
    await captureScreen(page, 'filters-practice-picker');
    await pressButton(page, t('common.done'));

    await getFilterRow('languages').click();
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen(page, 'filters-language-picker');
    await pressButton(page, t('common.done'));

    await page.getByText(t('preferences.softFiltersDescription')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'filters-premium');

    await page.context().setOffline(true);
    await page.getByText(t('preferences.offline')).waitFor();
    await captureScreen(page, 'filters-offline');
  },

  async 'Liked you'({ server, openApp, t, captureScreen }) {
    const member = await createMan(server);
    const page = await openApp(member);
    await page.route('**/likes', route => route.abort());
    await page.reload();
    await openLikedYou(page, t);
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen(page, 'liked-you-error');

    await page.context().setOffline(true);
    await page.getByText(t('common.offlineTitle')).last().waitFor();
    await captureScreen(page, 'liked-you-offline');

    await page.unroute('**/likes');
    await page.context().setOffline(false);
    await page.getByText(t('likes.empty.title')).waitFor();
    await captureScreen(page, 'liked-you-empty');

    await createIncomingLikes(server, member);
    await pressButton(page, t('likes.empty.action'));
    await openLikedYou(page, t);
    await page.getByText(t('likes.unlock')).waitFor();
    await captureScreen(page, 'liked-you-locked');

    await pressButton(page, t('likes.unlock'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall-likes');

    await completePurchase(page, t);
    await openLikedYou(page, t);
    await page.getByText('Villeurbanne', { exact: true }).waitFor();
    await captureScreen(page, 'liked-you-premium');
  },

  async 'Paywall outcomes'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMemberWithUsage(server, { discoveriesUsed: 25 }));

    async function captureOutcome(outcome, screenshotName) {
      await page.getByText(t(`subscription.outcomes.${outcome}`)).waitFor();
      await captureScreen(page, screenshotName);
    }

    await runSimulation(page, 'Withdraw the packages');
    await pressButton(page, t('discovery.actions.like'));
    await page.getByText(t('subscription.noPackages')).waitFor();
    await captureScreen(page, 'paywall-no-packages');

    await runSimulation(page, 'Offer the packages');
    await pressButton(page, t('common.retry'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall');

    await page.context().setOffline(true);
    await page.getByRole('alert').last().waitFor();
    await captureScreen(page, 'paywall-offline');
    await page.context().setOffline(false);

    await pressButton(page, t('subscription.restore'));
    await captureOutcome('nothingToRestore', 'paywall-nothing-to-restore');

    for (const [simulation, outcome, screenshotName] of [
      ['Cancel the next purchase', 'cancelled', 'paywall-cancelled'],
      ['Fail the next purchase', 'purchaseFailed', 'paywall-failed'],
      ['Defer the next purchase', 'deferred', 'paywall-deferred'],
    ]) {
      await runSimulation(page, simulation);
      await pressBuyButton(page, t);
      await captureOutcome(outcome, screenshotName);
    }

    await page.route('**/me/subscription', route => route.abort());
    await pressBuyButton(page, t);
    await captureOutcome('activationPending', 'paywall-activation-pending');
  },

  async 'Paywall before and after a purchase'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMemberWithUsage(server, { superLikesUsed: 1 }));
    await pressButton(page, t('discovery.actions.superlike'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall-super-likes');

    await completePurchase(page, t);
    await page.getByRole('tab', { name: t('common.tabs.MyProfile') }).click();
    await page.getByRole('button', { name: /Premium/ }).click();
    await page.getByText(t('subscription.manage')).waitFor();
    await captureScreen(page, 'paywall-active');
  },
});
