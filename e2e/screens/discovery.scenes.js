import { expect } from '@playwright/test';
import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { createQuotaUsage } from '../../server/test/support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createSwipe,
  createWoman,
  PREMIUM_USER,
  signInMember,
} from '../../server/test/support/factories.js';
import { connectGuardian } from '../../server/test/support/guardian.js';
import { openChat } from '../support/navigation.js';
import {
  dragRight,
  failRequests,
  getButton,
  goOffline,
  hideNotificationBanners,
  pressButton,
  pressControl,
  scrollToHeading,
  waitForText,
} from '../support/pageActions.js';
import { createSalma, SALMA_ANSWERS, SALMA_PROMPTS } from './createSalma.js';

const LONG_TEXT_PROFILE = {
  firstName: 'Fatoumata-Binetou Nour el-Houda',
  profession: 'Ingénieure en traitement des eaux et en hydrologie urbaine',
  city: 'Villefranche-sur-Saône',
  lat: 45.99,
  practiceLevel: 2,
};

async function createPortrayedWoman(server, profile) {
  const photos = await createPortraitPhotos(profile.firstName, 'female');
  return createWoman(server, { profile, photos });
}

export const discoveryScenes = {
  async 'Discover, Profile detail and Match'({ server, openApp, locale, t, captureScreen }) {
    const man = await createMan(server, {
      profile: {
        marriagePlans: { ...SALMA_ANSWERS.marriagePlans, location: 'abroad', work: 'both_work' },
      },
      photos: await createPortraitPhotos('yusuf-ziani', 'male'),
    });
    await createQuotaUsage(server, man, { discoveriesUsed: 7 });
    const profile = { ...SALMA_ANSWERS, prompts: SALMA_PROMPTS[locale] };
    await createSwipe(server, await createSalma(server, locale, { profile }), man);
    const superLikeSender = await createWoman(server, {
      profile: LONG_TEXT_PROFILE,
      photos: await createPortraitPhotos('fatoumata', 'female'),
    });
    await connectGuardian(superLikeSender, await signInMember(server), {
      isAddedToNewMatches: true,
    });
    await createSwipe(server, superLikeSender, man, 'superlike');
    const page = await openApp(man);
    const firstPhoto = getButton(page, t('discovery.photos.open', { current: 1, total: 3 }));

    await getButton(page, /^Salma, /).waitFor();
    await captureScreen(page, 'discover');

    await pressButton(page, /^Salma, /);
    await firstPhoto.waitFor();
    await captureScreen(page, 'profile-detail');

    await firstPhoto.click();
    await getButton(page, t('discovery.photos.report')).waitFor();
    await captureScreen(page, 'photo-viewer-blurred');

    await pressButton(page, t('common.close'));
    await scrollToHeading(page, t('profile.sections.marriagePlans'));
    await captureScreen(page, 'profile-detail-plans');

    await page.getByText(t('discovery.blurNotice')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'profile-detail-end');

    await pressButton(page, t('common.back'));
    await dragRight(getButton(page, /^Salma, /), 150);
    await captureScreen(page, 'discover-dragging');

    await page.mouse.up();
    await page.getByTestId('notification-banner').waitFor();
    await captureScreen(page, 'match-with-banner', t('matches.shared.practice'));
    await hideNotificationBanners(page);
    await captureScreen(page, 'match');

    await pressButton(page, t('matches.keepSwiping'));
    await getButton(page, /^Fatoumata/).waitFor();
    await captureScreen(page, 'discover-super-like');

    await superLikeSender.http.patch('/me', { isPaused: true });
    await pressButton(page, /^Fatoumata/);
    await captureScreen(page, 'profile-detail-unavailable', t('discovery.unavailable.title'));

    await pressButton(page, t('common.continue'));
    await captureScreen(page, 'discover-empty', t('discovery.empty.title'));
  },

  async 'Undo, Your choices and wider distances'({ server, openApp, locale, t, captureScreen }) {
    const man = await createMan(server, {
      photos: await createPortraitPhotos('yusuf-ziani', 'male'),
    });
    const salma = await createSalma(server, locale);
    for (const [profile, action] of [
      [LONG_TEXT_PROFILE, 'like'],
      [{ firstName: 'Inès', prayer: 'most_days' }, 'like'],
      [{ firstName: 'Khady', practiceLevel: 5 }, 'superlike'],
    ]) {
      await createSwipe(server, man, await createPortrayedWoman(server, profile), action);
    }
    await createPortrayedWoman(server, { firstName: 'Nour', lat: 46.5 });
    await createPortrayedWoman(server, { firstName: 'Awa', lat: 47.5 });
    const page = await openApp(man);
    const openList = action =>
      pressControl(
        page.getByRole('tab', { name: t(`discovery.history.${action}.tab`), exact: true }),
      );

    await pressButton(page, t('discovery.history.title'));
    await openList('pass');
    await captureScreen(page, 'choices-empty', t('discovery.history.pass.emptyTitle'));

    await openList('like');
    await getButton(page, /^Khady, /).waitFor();
    await captureScreen(page, 'choices-liked');

    await pressButton(page, t('discovery.withdrawal.label', { name: 'Khady' }));
    await getButton(page, t('common.cancel')).waitFor();
    await captureScreen(page, 'choices-withdrawal');

    await pressButton(page, t('discovery.withdrawal.action'));
    await waitForText(
      page,
      t('discovery.withdrawal.done', { name: 'Khady', context: 'superlike' }),
    );
    await page.reload();
    await pressButton(page, t('discovery.actions.pass'));
    await waitForText(page, t('discovery.empty.passCount', { count: 2 }));
    await captureScreen(page, 'discover-wider', t('discovery.empty.distance', { distance: 250 }));

    await pressButton(page, new RegExp(t('discovery.empty.reconsider')));
    await getButton(page, /^Khady, /).waitFor();
    await captureScreen(page, 'choices-passed');

    await pressButton(page, t('common.back'));
    await pressButton(page, /250/);
    await getButton(page, t('discovery.undo.action')).waitFor();
    await captureScreen(page, 'discover-undo');

    await createSwipe(server, salma, man);
    await pressButton(page, t('discovery.undo.action'));
    await pressButton(page, t('discovery.actions.like'));
    await pressButton(page, t('matches.keepSwiping'));
    await hideNotificationBanners(page);
    await pressButton(page, t('discovery.undo.action'));
    await captureScreen(page, 'match-after-undo', t('chat.unmatch.action'));
  },

  async 'Profile detail of a match'(scene) {
    const { server, openApp, locale, t, captureScreen, captureLoadFailures } = scene;
    const man = await createMan(server);
    await createMatch(server, man, await createSalma(server, locale));
    const page = await openApp(man);
    await failRequests(page, '**/profiles/*');
    await openChat(page, t, 'Salma');

    await pressButton(page, /^Salma/);
    await captureLoadFailures(page, 'profile-detail');
    await getButton(page, t('matches.sendMessage')).waitFor();
    await captureScreen(page, 'profile-detail-matched');

    const secondPosition = { current: 2, total: 3 };
    await pressButton(page, t('discovery.photos.open', secondPosition));
    const name = t('discovery.photos.label', secondPosition);
    await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.9 });
    await captureScreen(page, 'photo-viewer');
  },

  async 'Discover with filters, and offline'({ server, openApp, locale, t, captureScreen }) {
    await createSalma(server, locale);
    const page = await openApp(
      await createMan(server, {
        user: PREMIUM_USER,
        profile: { verification: 'pending' },
        preferences: { languages: ['ar'], practiceLevels: [4, 5] },
      }),
    );
    await getButton(page, /^Salma, /).waitFor();
    await captureScreen(page, 'discover-filtered-pending');

    await goOffline(page, t);
    await captureScreen(page, 'discover-cached');

    await pressButton(page, /^Salma, /);
    await captureScreen(page, 'profile-detail-cached', t('discovery.breakdown.title'));
  },

  async 'Discover while loading and after an error'(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    const page = await openApp(await createMan(server));
    await waitForText(page, t('discovery.empty.title'));
    const pendingRoutes = [];
    await page.route('**/discovery', route => pendingRoutes.push(route));
    await page.reload();
    await captureScreen(page, 'discover-loading', t('common.tabs.Discover'));

    await failRequests(page, '**/discovery');
    await Promise.all(pendingRoutes.map(route => route.abort()));
    await captureLoadFailures(page, 'discover');
  },

  async 'Discover without a valid selfie'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMan(server, { profile: { verification: 'rejected' } }));
    await captureScreen(page, 'discover-rejected-selfie', t('discovery.selfie.start'));
  },
};
