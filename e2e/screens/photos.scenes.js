import { createWoman } from '../../server/test/support/factories.js';
import { addPhotos } from '../support/addPhotos.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { openEditPhotos } from '../support/myProfile.js';
import { defineScenes } from './support/defineScenes.js';

async function openSheet(page, buttonName, sheetTitle) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('heading', { name: sheetTitle }).waitFor();
}

defineScenes({
  async 'Edit photos'({ server, openApp, t, captureScreen }) {
    const [first, second, third, fourth] = await createPortraitPhotos('Salma', 'female', 4);
    const photos = [
      first,
      second,
      { ...third, moderation: 'pending' },
      { ...fourth, moderation: 'rejected', rejectReason: 'low_quality' },
    ];
    const page = await openApp(await createWoman(server, { photos }));
    await openEditPhotos(page, t);
    await captureScreen(page, 'photos');

    await page.getByTestId('clear-photo').filter({ visible: true }).nth(1).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'photos-menu');

    await openSheet(page, t('photos.remove.action'), t('photos.remove.title'));
    await captureScreen(page, 'photos-remove');
  },

  async 'Photo uploads'({ server, openApp, t, captureScreen }) {
    const [savedPhoto, ...newPhotos] = await createPortraitPhotos('Salma', 'female', 3);
    const [failingFile, stalledFile] = newPhotos.map(photo => photo.renditions.clear);
    const page = await openApp(await createWoman(server, { photos: [savedPhoto] }));
    await openEditPhotos(page, t);
    await openSheet(page, /^Photo 1/, t('photos.menu.title', { photoNumber: 1 }));
    await openSheet(page, t('photos.remove.action'), t('photos.remove.onlyPhotoTitle'));
    await captureScreen(page, 'photos-remove-only');

    await openSheet(page, t('photos.add'), t('photos.add'));
    await captureScreen(page, 'photos-source');

    await page.keyboard.press('Escape');
    await addPhotos(page, t, [failingFile.subarray(0, -2000)]);
    await page.getByText(t('errors.image_corrupt')).waitFor();
    await captureScreen(page, 'photos-refused');

    await page.getByRole('button', { name: t('photos.upload.cancel', { photoNumber: 2 }) }).click();
    await page.context().setOffline(true);
    await addPhotos(page, t, [failingFile]);
    await page.getByText(t('errors.network_error')).waitFor();
    await captureScreen(page, 'photos-offline');

    await page.context().setOffline(false);
    // A route that is never continued keeps the upload in progress.
    await page.route('**/media', () => {});
    await addPhotos(page, t, [stalledFile]);
    await page.getByRole('progressbar').waitFor();
    await captureScreen(page, 'photos-uploading');

    await openSheet(page, t('common.back'), t('photos.leave.title'));
    await captureScreen(page, 'photos-leave');
  },
});
