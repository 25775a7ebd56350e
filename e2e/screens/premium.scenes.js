import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { grantPremium } from '../../server/src/features/subscription/service.js';
import { createQuotaUsage } from '../../server/test/support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../../server/test/support/factories.js';
import { openTab } from '../support/navigation.js';
import {
  failRequests,
  goOffline,
  goOnline,
  pressButton,
  pressControl,
  runSimulation,
  waitForText,
} from '../support/pageActions.js';
import { SALMA_PROMPTS, SALMA_TEXTS } from './createSalma.js';

const SENDER_PROFILES = [
  { firstName: 'Inès', city: 'Villeurbanne', birthDate: '1999-02-11', practiceLevel: 3 },
  { firstName: 'Awa', city: 'Vénissieux', birthDate: '1996-09-30', prayer: 'most_days' },
  { firstName: 'Fatima-Zahra', city: 'Caluire-et-Cuire', priorities: ['faith', 'travel'] },
  { firstName: 'Khady', birthDate: '2000-05-04', marriageTimeline: '1_to_2y' },
  { firstName: 'Nour', birthDate: '1998-12-20', diet: 'mostly_halal' },
];

// The other senders have no quotation.
function listSenderTexts(locale) {
  return [...SALMA_PROMPTS[locale].map(prompt => ({ prompts: [prompt] })), {}, SALMA_TEXTS[locale]];
}

function pressBuyButton(page, t) {
  return pressControl(page.getByRole('button', { name: t('subscription.buy', { price: '' }) }));
}

// The reload removes the welcome toast from the next screenshots.
async function completePurchase(page, t) {
  await pressBuyButton(page, t);
  await waitForText(page, t('subscription.welcome'));
  await page.reload();
}

async function createMemberWithUsage(server, usage) {
  const member = await createMan(server);
  await createWoman(server);
  await createQuotaUsage(server, member, usage);
  return member;
}

async function createIncomingLikes(server, member, locale) {
  for (const [index, senderProfile] of SENDER_PROFILES.entries()) {
    const profile = { ...senderProfile, ...listSenderTexts(locale)[index] };
    const photos = await createPortraitPhotos(profile.firstName, 'female');
    const sender = await createWoman(server, { profile, photos });
    await createSwipe(server, sender, member, profile.firstName === 'Inès' ? 'superlike' : 'like');
  }
}

export const premiumScenes = {
  async Filters({ server, openApp, t, captureScreen }) {
    const page = await openApp(
      await createMan(server, { preferences: { ageMin: 24, ageMax: 34 } }),
    );
    const getFilterRow = name =>
      page.getByRole('button', { name: t(`preferences.filters.${name}`) });
    await pressButton(page, t('discovery.filters'));
    await getFilterRow('practiceLevels').waitFor();
    await captureScreen(page, 'filters-locked');

    await pressControl(getFilterRow('practiceLevels'));
    await pressControl(page.getByRole('radio').first());
    await captureScreen(page, 'paywall-filters');

    await completePurchase(page, t);
    await pressButton(page, t('discovery.filters'));
    await waitForText(page, t('preferences.softFiltersDescription'));
    await pressControl(getFilterRow('practiceLevels'));
    await pressControl(page.getByRole('checkbox').nth(3));
    await pressControl(page.getByRole('checkbox').nth(4));
    await captureScreen(page, 'filters-practice-picker');
    await pressButton(page, t('common.done'));

    await pressControl(getFilterRow('languages'));
    await pressControl(page.getByRole('checkbox', { name: t('options.languages.ar') }));
    await captureScreen(page, 'filters-language-picker');
    await pressButton(page, t('common.done'));

    await page.getByText(t('preferences.ageMin')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'filters-premium');

    await goOffline(page, t);
    await captureScreen(page, 'filters-offline', t('preferences.offline'));
  },

  async 'Liked you'(scene) {
    const { server, openApp, locale, t, captureScreen, captureLoadFailures } = scene;
    const member = await createMan(server);
    const page = await openApp(member);
    await failRequests(page, '**/likes*');
    await page.reload();
    await openTab(page, t, 'LikedYou');
    await captureLoadFailures(page, 'liked-you');
    await captureScreen(page, 'liked-you-empty', t('likes.empty.title'));

    await createIncomingLikes(server, member, locale);
    await pressButton(page, t('likes.empty.action'));
    await openTab(page, t, 'LikedYou');
    await captureScreen(page, 'liked-you-locked', t('likes.unlock'));

    await pressButton(page, t('likes.unlock'));
    await completePurchase(page, t);
    await openTab(page, t, 'LikedYou');
    await pressButton(page, t('likes.sort.label', { order: t('likes.sort.newest') }));
    await captureScreen(page, 'liked-you-sort', t('likes.sort.description'));

    await pressControl(page.getByRole('radio', { name: t('likes.sort.score') }));
    await captureScreen(page, 'liked-you-premium', t('profile.fields.prompts.friday_at_home'));
  },

  async 'Paywall outcomes'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMemberWithUsage(server, { discoveriesUsed: 25 }));
    const captureOutcome = (outcome, screenName) =>
      captureScreen(page, screenName, t(`subscription.outcomes.${outcome}`));

    await runSimulation(page, 'Withdraw the packages');
    await pressButton(page, t('discovery.actions.like'));
    await captureScreen(page, 'paywall-no-packages', t('subscription.noPackages'));

    await runSimulation(page, 'Offer the packages');
    await pressButton(page, t('common.retry'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall');

    await goOffline(page, t);
    await captureScreen(page, 'paywall-offline');
    await goOnline(page);

    await pressButton(page, t('subscription.restore'));
    await captureOutcome('nothingToRestore', 'paywall-nothing-to-restore');

    for (const [simulation, outcome, screenName] of [
      ['Cancel the next purchase', 'cancelled', 'paywall-cancelled'],
      ['Fail the next purchase', 'purchaseFailed', 'paywall-failed'],
      ['Defer the next purchase', 'deferred', 'paywall-deferred'],
    ]) {
      await runSimulation(page, simulation);
      await pressBuyButton(page, t);
      await captureOutcome(outcome, screenName);
    }

    await failRequests(page, '**/me/subscription');
    await pressBuyButton(page, t);
    await captureOutcome('activationPending', 'paywall-activation-pending');
  },

  async 'Paywall with likes, a hidden profile or no billing'(scene) {
    const { server, openApp, t, captureScreen } = scene;
    const member = await createMan(server);
    await createSwipe(server, await createWoman(server), member);
    await createSwipe(server, await createWoman(server), member);
    const page = await openApp(member);
    await openTab(page, t, 'LikedYou');
    await pressButton(page, t('likes.unlock'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall-likes', t('subscription.headlines.likeCount', { count: 2 }));

    await member.http.patch('/me', { isPaused: true });
    await captureScreen(page, 'paywall-hidden-profile', t('subscription.hiddenProfile'));

    await member.http.patch('/me', { isPaused: false });
    await pressButton(page, t('common.close'));
    await runSimulation(page, 'Remove billing, as in a release');
    await pressButton(page, t('likes.unlock'));
    await captureScreen(page, 'paywall-no-billing', t('subscription.unavailable.title'));

    await grantPremium(server.context, member.userId, 30);
    await waitForText(page, t('subscription.welcome'));
    await page.reload();
    await runSimulation(page, 'Remove billing, as in a release');
    await openTab(page, t, 'MyProfile');
    await pressButton(page, /Premium/);
    await captureScreen(page, 'paywall-granted', t('subscription.granted'));
  },

  async 'Paywall before and after a purchase'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMemberWithUsage(server, { superLikesUsed: 1 }));
    await pressButton(page, t('discovery.actions.superlike'));
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, 'paywall-super-likes');

    await completePurchase(page, t);
    await openTab(page, t, 'MyProfile');
    await pressButton(page, /Premium/);
    await captureScreen(page, 'paywall-active', t('subscription.manage'));
  },
};
