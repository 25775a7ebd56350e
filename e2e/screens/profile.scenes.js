import { insertRow } from '../../dev/seed/insertRow.js';
import { openTab } from '../support/navigation.js';
import {
  failRequests,
  goOffline,
  pressButton,
  pressControl,
  waitForText,
} from '../support/pageActions.js';
import { createSalma, SALMA_PROMPTS, SALMA_TEXTS } from './createSalma.js';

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
    rejectedFields: ['bio'],
    createdAt: server.clock.now(),
  });
}

function openSection(page, t, section) {
  const title = t(`profile.sections.${section}`);
  return pressButton(page, t('profile.edit.sectionAction', { title }));
}

function openIncompletePart(page, t, partName) {
  return pressControl(
    page.getByRole('button', { name: t(`profile.completion.parts.${partName}`) }),
  );
}

function chooseChip(page, name) {
  return pressControl(page.getByRole('radio', { name, exact: true }));
}

async function answerPrompts(page, { locale, t, captureScreen }) {
  const [firstPrompt, secondPrompt] = SALMA_PROMPTS[locale];
  const getTitle = ({ promptId }) => t(`profile.fields.prompts.${promptId}`);
  const getAnswerBox = prompt => page.getByRole('textbox', { name: getTitle(prompt) });

  await openIncompletePart(page, t, 'prompts');
  await captureScreen(page, 'edit-prompts-empty', t('profile.prompts.quoted'));
  await getAnswerBox(firstPrompt).fill(firstPrompt.answer);
  await pressButton(page, t('profile.prompts.add'));
  await captureScreen(page, 'edit-prompts-picker', t('profile.prompts.choose'));
  await pressButton(page, getTitle(secondPrompt));
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'edit-prompts-error', t('validation.required'));
  await getAnswerBox(secondPrompt).fill(secondPrompt.answer);
  await captureScreen(page, 'edit-prompts');
  await pressButton(page, t('profile.prompts.remove', { title: getTitle(secondPrompt) }));
  await captureScreen(page, 'edit-prompts-removal', t('profile.prompts.removal.title'));
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.save'));
}

export const profileScenes = {
  async 'My profile and Edit profile'({ server, openApp, locale, t, captureScreen }) {
    const photos = [{}, { moderation: 'pending' }];
    const page = await openApp(await createSalma(server, locale, { photos }));
    await openTab(page, t, 'MyProfile');
    await captureScreen(page, 'my-profile', t('profile.photosNote'));

    await pressButton(page, t('profile.menu.preview'));
    await captureScreen(page, 'profile-preview', SALMA_TEXTS[locale].bio);
    await pressButton(page, t('discovery.card.openProfile'));
    await captureScreen(page, 'profile-preview-full', t('discovery.sections.faith'));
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

  async 'Prompts, marriage plans and facts'(scene) {
    const { server, openApp, locale, t, captureScreen } = scene;
    const page = await openApp(await createSalma(server, locale));
    await openTab(page, t, 'MyProfile');
    await answerPrompts(page, scene);

    await openIncompletePart(page, t, 'marriagePlans');
    await chooseChip(page, t('marriagePlans.household.choices.own_home'));
    await chooseChip(page, t('marriagePlans.location.choices.abroad'));
    await chooseChip(page, t('marriagePlans.children.choices.yes'));
    await captureScreen(page, 'edit-marriage-plans');
    await pressButton(page, t('common.save'));

    await openIncompletePart(page, t, 'facts');
    await chooseChip(page, t('options.tradition.sunni'));
    await captureScreen(page, 'edit-facts');
    await chooseChip(page, t('options.childrenStatus.none'));
    await page.getByRole('textbox', { name: t('profile.questions.heightCm') }).fill('1,66');
    await captureScreen(page, 'edit-facts-end');
    await pressButton(page, t('common.save'));

    await pressControl(page.getByRole('button', { name: t('profile.menu.edit') }));
    await page.getByText(SALMA_PROMPTS[locale][1].answer).scrollIntoViewIfNeeded();
    await captureScreen(page, 'edit-profile-answers');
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
    await pressButton(page, t('profile.revision.resubmit.action'));
    await captureScreen(page, 'edit-profile-resubmit', t('profile.revision.resubmit.title'));
    await pressButton(page, t('common.cancel'));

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

  async 'A photo requested before the selfie'({ server, openApp, locale, t, captureScreen }) {
    const member = await createSalma(server, locale, {
      profile: { verification: 'none' },
      photos: [{ moderation: 'rejected', rejectReason: 'no_face' }],
    });
    const page = await openApp(member);
    await captureScreen(page, 'selfie-photo-required', t('verification.photoRequired.title'));
    await pressButton(page, t('common.close'));
    await page.getByRole('heading', { name: t('common.tabs.Discover') }).waitFor();
    await captureScreen(page, 'discover-photo-required');
  },
};
