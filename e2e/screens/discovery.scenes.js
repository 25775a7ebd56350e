import { expect } from '@playwright/test';
import { createQuotaUsage } from '../../server/test/support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createSwipe,
  createWoman,
  PREMIUM_USER,
} from '../../server/test/support/factories.js';
import { openChat } from '../support/chatActions.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { dragCard } from '../support/dragCard.js';
import { defineScenes } from './support/defineScenes.js';

const TEXTS_BY_LOCALE = {
  en: {
    profession: 'Pharmacist',
    bio: 'Close to my family, happiest in the mountains. I hope to build a calm and generous home.',
  },
  fr: {
    profession: 'Pharmacienne',
    bio: 'Proche de ma famille, heureuse à la montagne. J’espère fonder un foyer calme et généreux.',
  },
};
const LONG_TEXT_PROFILE = {
  firstName: 'Fatoumata-Binetou Nour el-Houda',
  profession: 'Ingénieure en traitement des eaux et en hydrologie urbaine',
  city: 'Villefranche-sur-Saône',
  lat: 45.99,
  practiceLevel: 2,
};

function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function createSalma(server, locale) {
  return createWoman(server, {
    profile: {
      ...TEXTS_BY_LOCALE[locale],
      priorities: ['family', 'faith', 'learning'],
      languages: ['fr', 'ar', 'kab'],
      origins: ['DZ', 'FR'],
      diet: 'mostly_halal',
    },
    photos: await createPortraitPhotos('salma', 'female', 3),
  });
}

defineScenes({
  async 'Discover, Profile detail and Match'({ server, openApp, locale, t, captureScreen }) {
    const man = await createMan(server, {
      photos: await createPortraitPhotos('yusuf-anas', 'male'),
    });
    await createQuotaUsage(server, man, { discoveriesUsed: 7 });
    await createSwipe(server, await createSalma(server, locale), man);
    const superLikeSender = await createWoman(server, {
      profile: LONG_TEXT_PROFILE,
      photos: await createPortraitPhotos('fatoumata', 'female'),
    });
    await createSwipe(server, superLikeSender, man, 'superlike');
    const page = await openApp(man);
    const firstPhoto = findButton(page, t('discovery.photos.open', { current: 1, total: 3 }));

    await findButton(page, /^Salma, /).waitFor();
    await captureScreen(page, 'discover');

    await findButton(page, /^Salma, /).click();
    await firstPhoto.waitFor();
    await captureScreen(page, 'profile-detail');

    await firstPhoto.click();
    await findButton(page, t('discovery.photos.report')).waitFor();
    await captureScreen(page, 'photo-viewer-blurred');

    await findButton(page, t('common.close')).click();
    await page.getByText(t('discovery.blurNotice')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'profile-detail-end');

    await findButton(page, t('common.back')).click();
    await dragCard(findButton(page, /^Salma, /), 150);
    await captureScreen(page, 'discover-dragging');

    await page.mouse.up();
    await page.getByText(t('matches.title')).waitFor();
    await page.addStyleTag({ content: '[data-testid="notification-banner"] { display: none; }' });
    await captureScreen(page, 'match');

    await findButton(page, t('matches.keepSwiping')).click();
    await findButton(page, /^Fatoumata/).waitFor();
    await captureScreen(page, 'discover-super-like');

    await superLikeSender.http.patch('/me', { isPaused: true });
    await findButton(page, /^Fatoumata/).click();
    await page.getByText(t('discovery.unavailable.title')).waitFor();
    await captureScreen(page, 'profile-detail-unavailable');

    await findButton(page, t('common.continue')).click();
    await page.getByText(t('discovery.empty.title')).waitFor();
    await captureScreen(page, 'discover-empty');
  },

  async 'Profile detail of a match'({ server, openApp, locale, t, captureScreen }) {
    const man = await createMan(server);
    await createMatch(server, man, await createSalma(server, locale));
    const page = await openApp(man);
    await openChat(page, 'Salma', t('common.tabs.Chats'));

    await findButton(page, /Salma/).first().click();
    await findButton(page, t('matches.sendMessage')).waitFor();
    await captureScreen(page, 'profile-detail-matched');

    const secondPosition = { current: 2, total: 3 };
    await findButton(page, t('discovery.photos.open', secondPosition)).click();
    const name = t('discovery.photos.label', secondPosition);
    await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.9 });
    await captureScreen(page, 'photo-viewer');
  },

  async 'Discover with filters, offline and after an error'({
    server,
    openApp,
    locale,
    t,
    captureScreen,
  }) {
    await createSalma(server, locale);
    const page = await openApp(
      await createMan(server, {
        user: PREMIUM_USER,
        profile: { verification: 'pending' },
        preferences: { languages: ['ar'], practiceLevels: [4, 5] },
      }),
    );
    await findButton(page, /^Salma, /).waitFor();
    await captureScreen(page, 'discover-filtered-pending');

    await page.context().setOffline(true);
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'discover-offline');

    await findButton(page, /^Salma, /).click();
    await page.getByText(t('discovery.breakdown.title')).waitFor();
    await captureScreen(page, 'profile-detail-offline');

    await page.context().setOffline(false);
    const pendingRoutes = [];
    await page.route('**/discovery', route => pendingRoutes.push(route));
    await page.reload();
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await captureScreen(page, 'discover-loading');

    await pendingRoutes[0].abort();
    await findButton(page, t('common.retry')).waitFor();
    await captureScreen(page, 'discover-error');
  },

  async 'Discover without a valid selfie'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMan(server, { profile: { verification: 'rejected' } }));
    await findButton(page, t('discovery.selfie.start')).waitFor();
    await captureScreen(page, 'discover-needs-selfie');
  },
});
