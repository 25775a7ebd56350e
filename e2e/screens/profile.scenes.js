import { insertRow } from '../../dev/seed/insertRow.js';
import { createWoman } from '../../server/test/support/factories.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { defineScenes } from './support/defineScenes.js';

const BIO =
  'J’aime les longues marches, la calligraphie et les repas en famille. Je souhaite fonder un foyer paisible.';

async function createSalma(server, { profile, secondPhoto }) {
  const [firstPortrait, secondPortrait] = await createPortraitPhotos('salma', 'female', 2);
  return createWoman(server, {
    profile: { bio: BIO, languages: ['fr', 'ar'], ...profile },
    photos: [firstPortrait, { ...secondPortrait, ...secondPhoto }],
  });
}

function insertRejectedRevision(server, member) {
  return insertRow(server.database, 'profile_revisions', {
    userId: member.userId,
    firstName: 'Salma',
    birthDate: '1997-06-15',
    gender: 'female',
    profession: 'Architecte',
    bio: 'Écrivez-moi au 06 39 98 12 34',
    status: 'rejected',
    rejectReason: 'contact_details',
    rejectNote: 'Merci de retirer le numéro.',
    createdAt: server.clock.now(),
  });
}

async function openMyProfile(page, t) {
  await page.getByRole('tab', { name: t('common.tabs.MyProfile') }).click();
  await page.getByText(t('profile.photosNote')).waitFor();
}

/** Presses the button `buttonName`, and waits for the screen or sheet that shows `expectedText`. */
async function openWithButton(page, buttonName, expectedText) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}

function goBack(page, t) {
  return page.getByRole('button', { name: t('common.back'), exact: true }).click();
}

function openSection(page, t, section, expectedText) {
  const title = t(`profile.sections.${section}`);
  return openWithButton(page, t('profile.edit.sectionAction', { title }), expectedText);
}

defineScenes({
  async 'My profile and Edit profile'({ server, openApp, t, captureScreen }) {
    const page = await openApp(
      await createSalma(server, { secondPhoto: { moderation: 'pending' } }),
    );
    await openMyProfile(page, t);
    await captureScreen(page, 'my-profile');

    await openWithButton(page, t('profile.menu.preview'), BIO);
    await captureScreen(page, 'profile-preview');
    await goBack(page, t);

    await openWithButton(page, t('profile.menu.edit'), t('profile.sections.identity'));
    await captureScreen(page, 'edit-profile');
    await page.getByText(t('profile.fields.city')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'edit-profile-end');

    for (const [section, expectedKey] of [
      ['location', 'profile.location.shownTown'],
      ['background', 'profile.hints.profession'],
      ['faith', 'profile.questions.prayer'],
    ]) {
      await openSection(page, t, section, t(expectedKey));
      await captureScreen(page, `edit-profile-${section}`);
      await goBack(page, t);
    }

    await openSection(page, t, 'identity', t('profile.hints.firstName'));
    await page.getByRole('textbox', { name: t('profile.fields.firstName') }).fill('Selma');
    await captureScreen(page, 'edit-profile-identity');
    await goBack(page, t);
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'edit-profile-discard');
    await page.getByRole('button', { name: t('common.cancel') }).click();
    await openWithButton(page, t('common.save'), t('profile.revision.edit.pending.title'));
    await page.getByText(t('profile.revision.edit.pending.title')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'edit-profile-pending');
    await openWithButton(
      page,
      t('profile.revision.restore.action'),
      t('profile.revision.restore.message'),
    );
    await captureScreen(page, 'edit-profile-restore');
    await page.getByRole('button', { name: t('common.cancel') }).click();
    await goBack(page, t);

    await openWithButton(page, t('profile.pause.row'), t('profile.pause.title'));
    await captureScreen(page, 'my-profile-pause');
    await openWithButton(page, t('profile.pause.action'), t('profile.visibility.paused.message'));
    await page.context().setOffline(true);
    await page.getByRole('heading', { name: 'Selma' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'my-profile-paused-offline');
  },

  async 'My profile after a rejection'({ server, openApp, t, captureScreen }) {
    const member = await createSalma(server, {
      profile: { moderation: 'rejected', verification: 'pending' },
      secondPhoto: { moderation: 'rejected', rejectReason: 'no_face' },
    });
    await insertRejectedRevision(server, member);
    const page = await openApp(member);
    await openMyProfile(page, t);
    await captureScreen(page, 'my-profile-rejected');

    await openWithButton(
      page,
      t('profile.visibility.profileRejected.action'),
      t('profile.sections.identity'),
    );
    await captureScreen(page, 'edit-profile-rejected');

    await member.http.patch('/me/profile', { bio: BIO });
    await page.getByText(t('profile.revision.first.pending.title')).waitFor();
    await captureScreen(page, 'edit-profile-resubmitted');
    await goBack(page, t);
    await captureScreen(page, 'my-profile-pending');

    await page.context().setOffline(true);
    await openWithButton(page, t('profile.menu.preview'), t('common.offlineTitle'));
    await captureScreen(page, 'profile-preview-offline');
  },
});
