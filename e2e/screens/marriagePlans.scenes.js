import { expect } from '@playwright/test';
import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import {
  createMan,
  createSwipe,
  createWoman,
  PREMIUM_USER,
} from '../../server/test/support/factories.js';
import { openTab } from '../support/navigation.js';
import { getButton, pressButton, pressControl, scrollToHeading } from '../support/pageActions.js';
import { createSalma, SALMA_ANSWERS } from './createSalma.js';
import { MAX_FIRST_NAME_LENGTH } from '@wiama/common/limits.js';

async function answerPlans(page, t) {
  for (const key of [
    'household.choices.own_home',
    'location.choices.abroad',
    'children.choices.yes',
  ]) {
    await pressControl(page.getByRole('radio', { name: t(`marriagePlans.${key}`), exact: true }));
  }
  await pressControl(page.getByRole('switch').first());
}

export const marriagePlansScenes = {
  async 'Adding plans and deal-breakers'({ server, openApp, locale, t, captureScreen }) {
    await createSalma(server, locale, { profile: SALMA_ANSWERS });
    const longNameMember = await createWoman(server, {
      profile: {
        firstName: 'W'.repeat(MAX_FIRST_NAME_LENGTH),
        practiceLevel: 3,
        priorities: ['family', 'travel', 'simple_living'],
      },
      photos: await createPortraitPhotos('warda', 'female'),
    });
    const man = await createMan(server, {
      user: PREMIUM_USER,
      photos: await createPortraitPhotos('yusuf-ziani', 'male'),
    });
    await createSwipe(server, longNameMember, man);
    const page = await openApp(man);

    await getButton(page, /^Salma, /).waitFor();
    await captureScreen(page, 'discover-bio');

    await pressButton(page, /^Salma, /);
    await scrollToHeading(page, t('profile.sections.marriagePlans'));
    await page.getByText(t('discovery.plans.invitation')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'profile-detail-invitation');

    await pressButton(page, new RegExp(t('discovery.plans.add')));
    await answerPlans(page, t);
    await captureScreen(page, 'edit-deal-breakers');

    await pressButton(page, t('common.save'));
    await getButton(page, t('discovery.block', { name: 'Salma' })).waitFor();
    await pressButton(page, t('common.back'));
    await pressButton(page, t('discovery.activeFilters', { count: 1 }));
    await pressButton(page, new RegExp(t('preferences.exclusions.title')));
    for (const key of ['marriagePlans.location.topic', 'profile.fields.smoking']) {
      await pressControl(page.getByRole('switch', { name: t(key) }));
    }
    await captureScreen(page, 'filters-deal-breakers');

    await pressButton(page, t('common.done'));
    await captureScreen(
      page,
      'filters-with-deal-breakers',
      t('preferences.applyCount', { count: 1 }),
    );

    await pressButton(page, t('preferences.applyCount', { count: 1 }));
    const card = getButton(page, /^W+, /);
    for (const text of [', 29', t('discovery.percentage', { score: 76 })]) {
      await expect(card.getByText(text, { exact: true })).toBeInViewport({ ratio: 0.99 });
    }
    await captureScreen(page, 'discover-long-name');

    await openTab(page, t, 'LikedYou');
    await captureScreen(page, 'liked-you-long-name', t('likes.sort.newest'));

    await pressControl(card.last());
    await captureScreen(page, 'profile-detail-long-name', t('discovery.breakdown.title'));

    await pressButton(page, t('discovery.actions.like'));
    await captureScreen(page, 'match-long-name', t('matches.shared.timeline'));
  },
};
