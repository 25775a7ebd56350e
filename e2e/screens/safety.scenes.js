import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { getButton } from '../support/moderationActions.js';
import { openSettings } from '../support/myProfile.js';
import { defineScenes } from './support/defineScenes.js';

async function createPastMatch(server, woman, firstName) {
  const man = await createMan(server, { profile: { firstName } });
  await man.http.delete(`/matches/${await createMatch(server, woman, man)}`);
  return man;
}

defineScenes({
  async 'Reports and blocks'({ server, openApp, t, captureScreen }) {
    const woman = await createWoman(server);
    await createMan(server, { photos: await createPortraitPhotos('yusuf', 'male') });
    const page = await openApp(woman);
    const pressButton = (key, name = 'Yusuf') => getButton(page, t(key, { name })).first().click();
    async function captureWhenShown(text, screenName) {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await captureScreen(page, screenName);
    }

    await openSettings(page, t);
    await pressButton('settings.safety.blockedMembers');
    await captureWhenShown(t('safety.blocked.emptyTitle'), 'blocked-members-empty');
    await pressButton('common.back');
    await page.route('**/me/past-matches', route => route.abort());
    await pressButton('settings.safety.pastMatches');
    await captureWhenShown(t('common.loadFailed'), 'past-matches-error');
    await page.unrouteAll();
    await pressButton('common.retry');
    await captureWhenShown(t('safety.pastMatches.emptyTitle'), 'past-matches-empty');
    await pressButton('common.back');
    await pressButton('common.back');

    const blockedMan = await createPastMatch(server, woman, 'Abd el-Karim');
    await woman.http.post('/blocks', { blockedId: blockedMan.userId });
    await (await createPastMatch(server, woman, 'Bilal')).http.delete('/me');
    await page.getByRole('tab', { name: t('common.tabs.Discover') }).click();
    await page.getByRole('button', { name: /^Yusuf/ }).click();
    await pressButton('discovery.report');
    await captureWhenShown(t('safety.report.reasons.fake'), 'report-sheet');
    await page.keyboard.press('Escape');
    await pressButton('discovery.block');
    await captureWhenShown(t('common.cancel'), 'block-sheet');
    await pressButton('common.cancel');
    await pressButton('common.back');

    await openSettings(page, t);
    await pressButton('settings.safety.pastMatches');
    await getButton(page, `${t('safety.pastMatches.report')} Abd el-Karim`).click();
    await pressButton('safety.report.reasons.harassment');
    await captureWhenShown(t('safety.reportSent.title'), 'report-sent');
    await page.getByRole('textbox').fill('Il insiste.');
    await pressButton('common.close');
    await captureWhenShown(t('safety.reportSent.discardTitle'), 'report-note-discard');
    await pressButton('safety.reportSent.discard');
    await captureWhenShown(t('safety.pastMatches.reported'), 'past-matches');

    await pressButton('common.back');
    await pressButton('settings.safety.blockedMembers');
    await captureWhenShown(t('safety.blocked.intro'), 'blocked-members');
    await getButton(page, `${t('safety.unblock.action')} Abd el-Karim`).click();
    await captureWhenShown(t('safety.unblock.message'), 'unblock-sheet');
  },

  async Suspended({ server, openApp, locale, t, captureScreen }) {
    const suspensionNote = {
      en: 'Repeated requests for money.',
      fr: 'Demandes d’argent répétées.',
    }[locale];
    const page = await openApp(
      await createMan(server, {
        user: { status: 'suspended', suspensionReason: 'scam', suspensionNote },
      }),
    );
    await page.getByText(t('safety.suspended.title')).waitFor();
    await captureScreen(page, 'suspended');
  },
});
