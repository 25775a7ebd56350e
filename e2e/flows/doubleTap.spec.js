import { expect } from '@playwright/test';
import { createMembers } from '../../server/test/support/discoveryRequests.js';
import {
  createMan,
  createModerator,
  createSwipe,
  createWoman,
  PREMIUM_USER,
} from '../../server/test/support/factories.js';
import { test } from '../support/fixtures.js';
import { openModeration, openTab } from '../support/navigation.js';
import { getButton, pressButton } from '../support/pageActions.js';

// Runs in the page, so that the speed of the machine cannot delay the second tap.
function tapAgainOnRemoval(button) {
  const { x, y, width, height } = button.getBoundingClientRect();
  const observer = new MutationObserver(() => {
    if (!button.isConnected) {
      observer.disconnect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

/** Taps the button `name`, and taps the same point again as soon as that button is replaced. */
async function doubleTapButton(page, name) {
  const button = await getButton(page, name).elementHandle();
  await button.evaluate(tapAgainOnRemoval);
  await pressButton(page, name);
  await button.waitForElementState('hidden');
  await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
}

function recordPostRequests(page, pathSuffix) {
  const requests = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith(pathSuffix)) {
      requests.push(request);
    }
  });
  return requests;
}

/** Counts `requests` after the first has its response, since a slow page can send it late. */
async function expectOneRequest(requests) {
  await expect.poll(() => requests.length).toBeGreaterThan(0);
  await requests[0].response();
  expect(requests).toHaveLength(1);
}

test('a double tap on Approve does not approve the next item', async ({ server, openApp, t }) => {
  await createWoman(server, { photos: [{ moderation: 'pending' }] });
  await createWoman(server, { photos: [{ moderation: 'pending' }] });
  const page = await openApp(await createModerator(server));
  await openModeration(page, t);
  const decisionRequests = recordPostRequests(page, '/decision');

  await doubleTapButton(page, 'Approve');

  await expectOneRequest(decisionRequests);
});

test('a double tap on Continue does not submit the next step', async ({ server, openApp, t }) => {
  const page = await openApp(await createWoman(server, { user: { status: 'onboarding' } }));
  await pressButton(page, t('common.back'));
  const completionRequests = recordPostRequests(page, '/me/onboarding');

  await doubleTapButton(page, 'Continue');

  await expect(getButton(page, t('onboarding.finish'))).toBeEnabled();
  expect(completionRequests).toEqual([]);
});

test('a double tap on Like does not like the next card', async ({ server, openApp }) => {
  await createMembers(server, createWoman, 3);
  const page = await openApp(await createMan(server));
  const swipeRequests = recordPostRequests(page, '/swipes');

  await doubleTapButton(page, 'Like');

  await expectOneRequest(swipeRequests);
});

test('a double tap on Cancel does not press the Like button under the sheet', async ({
  server,
  openApp,
}) => {
  await createWoman(server);
  const page = await openApp(await createMan(server));
  await pressButton(page, /^Salma, /);
  await pressButton(page, 'Block Salma');
  await getButton(page, 'Cancel').hover();
  const swipeRequests = recordPostRequests(page, '/swipes');

  await doubleTapButton(page, 'Cancel');

  expect(swipeRequests).toEqual([]);
});

test('a double tap in Liked you does not swipe on the next tile', async ({
  server,
  openApp,
  t,
}) => {
  const man = await createMan(server, { user: PREMIUM_USER });
  await createSwipe(server, await createWoman(server), man, 'superlike');
  await createSwipe(server, await createWoman(server, { profile: { firstName: 'Awa' } }), man);
  const page = await openApp(man);
  await openTab(page, t, 'LikedYou');
  const swipeRequests = recordPostRequests(page, '/swipes');

  await doubleTapButton(page, 'Pass on Salma');

  await expectOneRequest(swipeRequests);
});
