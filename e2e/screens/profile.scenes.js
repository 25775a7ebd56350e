import { insertRow } from '../../dev/seed/insertRow.js';
import { openTab } from '../support/navigation.js';
import { failRequests, goOffline, pressButton, waitForText } from '../support/pageActions.js';
import { createSalma, SALMA_TEXTS } from './createSalma.js';

const REJECTED_TEXTS = {
  en: { bio: 'Write to me on 06 39 98 12 34', rejectNote: 'Please remove the number.' },
  fr: { bio: 'Écrivez-moi au 06 39 98 12 34', rejectNote: 'Merci de retirer le numéro.' },
};

function insertRejectedRevision(server, member, locale) {
  return insertRow(server.database, 'profile_revisions', {
    userId: member.userId,
    firstName: 'Salma',
    birthDate: '1997-06-15',
    gender: 'female',
    profession: SALMA_TEXTS[locale].profession,
    ...REJECTED_TEXTS[locale],
    status: 'rejected',
    rejectReason: 'contact_details',
    createdAt: server.clock.now(),
  });
}

function openSection(page, t, section) {
  const title = t(`profile.sections.${section}`);
  return pressButton(page, t('profile.edit.sectionAction', { title }));
}

export const profileScenes = {
  async 'My profile and Edit profile'({ server, openApp, locale, t, captureScreen }) {
    const photos = [{}, { moderation: 'pending' }];
    const page = await openApp(await createSalma(server, locale, { photos }));
    await openTab(page, t, 'MyProfile');
    await captureScreen(page, 'my-profile', t('profile.photosNote'));

    await pressButton(page, t('profile.menu.preview'));
    await captureScreen(page, 'profile-preview', SALMA_TEXTS[locale].bio);
    await pressButton(page, t('common.back'));

    await pressButton(page, t('profile.menu.edit'));
    await captureScreen(page, 'edit-profile', t('profile.sections.identity'));
    await page.getByText(t('profile.fields.city')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'edit-profile-end');

    for (const [section, expectedKey] of [
      ['location', 'profile.location.shownTown'],
      ['background', 'profile.hints.profession'],
      ['faith', 'profile.questions.prayer'],
    ]) {
      await openSection(page, t, section);
      await captureScreen(page, `edit-profile-${section}`, t(expectedKey));
      await pressButton(page, t('common.back'));
    }

    await openSection(page, t, 'identity');
    await page.getByRole('textbox', { name: t('profile.fields.firstName') }).fill('Selma');
    await captureScreen(page, 'edit-profile-identity');
    await pressButton(page, t('common.back'));
    await captureScreen(page, 'edit-profile-discard', t('profile.edit.discard.title'));
    await pressButton(page, t('common.cancel'));

    await pressButton(page, t('common.save'));
    await page.getByText(t('profile.revision.edit.pending.title')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'edit-profile-pending');
    await pressButton(page, t('profile.revision.restore.action'));
    await captureScreen(page, 'edit-profile-restore', t('profile.revision.restore.message'));
    await pressButton(page, t('common.cancel'));
    await pressButton(page, t('common.back'));

    const pauseRow = page.getByRole('button', { name: t('profile.pause.row') });
    await pauseRow.click();
    await captureScreen(page, 'my-profile-pause', t('profile.pause.title'));
    await pressButton(page, t('profile.pause.action'));
    await waitForText(page, t('profile.visibility.paused.message'));
    await pauseRow.click();
    await captureScreen(page, 'my-profile-resume', t('profile.resume.title'));
    await pressButton(page, t('common.cancel'));
    await goOffline(page, t);
    await page.getByRole('heading', { name: 'Selma' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'my-profile-paused-offline');
  },

  async 'My profile after a rejection'(scene) {
    const { server, openApp, locale, t, captureScreen, captureLoadFailures } = scene;
    const member = await createSalma(server, locale, {
      profile: { moderation: 'rejected', verification: 'pending' },
      photos: [{}, { moderation: 'rejected', rejectReason: 'no_face' }],
    });
    await insertRejectedRevision(server, member, locale);
    const page = await openApp(member);
    const updateLabel = t('profile.visibility.profileRejected.action');
    await openTab(page, t, 'MyProfile');
    await captureScreen(page, 'my-profile-rejected', updateLabel);

    await pressButton(page, updateLabel);
    await captureScreen(page, 'edit-profile-rejected', t('profile.sections.identity'));

    await member.http.patch('/me/profile', { bio: SALMA_TEXTS[locale].bio });
    await captureScreen(
      page,
      'edit-profile-resubmitted',
      t('profile.revision.first.pending.title'),
    );
    await pressButton(page, t('common.back'));
    await captureScreen(page, 'my-profile-pending', t('profile.visibility.selfiePending.message'));

    await failRequests(page, '**/profiles/*');
    await pressButton(page, t('profile.menu.preview'));
    await captureLoadFailures(page, 'profile-preview');
  },
};
