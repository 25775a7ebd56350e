import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { createWoman } from '../../server/test/support/factories.js';
import { addPhotos } from '../support/addPhotos.js';
import { openEditPhotos } from '../support/navigation.js';
import { goOffline, goOnline, pressButton } from '../support/pageActions.js';

export const photosScenes = {
  async 'Edit photos'({ server, openApp, t, captureScreen }) {
    const [first, second, third, fourth] = await createPortraitPhotos('salma-gharbi', 'female', 4);
    const photos = [
      first,
      second,
      { ...third, moderation: 'pending' },
      { ...fourth, moderation: 'rejected', rejectReason: 'low_quality' },
    ];
    const page = await openApp(await createWoman(server, { photos }));
    await openEditPhotos(page, t);
    await captureScreen(page, 'photos');

    await pressButton(page, /^Photo 2/);
    await captureScreen(page, 'photos-menu', t('photos.menu.makeMain'));

    await goOffline(page, t);
    await captureScreen(page, 'photos-menu-offline', t('photos.menu.offline'));
    await goOnline(page);

    await pressButton(page, t('photos.remove.action'));
    await captureScreen(page, 'photos-remove', t('photos.remove.title'));

    await goOffline(page, t);
    await captureScreen(page, 'photos-remove-offline', t('common.offlineAction'));
  },

  async 'Photo uploads'({ server, openApp, t, captureScreen }) {
    const [savedPhoto, ...newPhotos] = await createPortraitPhotos('salma-gharbi', 'female', 3);
    const [failingFile, stalledFile] = newPhotos.map(photo => photo.renditions.clear);
    const page = await openApp(await createWoman(server, { photos: [savedPhoto] }));
    await openEditPhotos(page, t);
    await pressButton(page, /^Photo 1/);
    await pressButton(page, t('photos.remove.action'));
    await captureScreen(page, 'photos-remove-only', t('photos.remove.onlyPhotoTitle'));

    await pressButton(page.getByRole('dialog'), t('photos.add'));
    await captureScreen(page, 'photos-source', t('photos.source.library'));

    await page.keyboard.press('Escape');
    await addPhotos(page, t, [failingFile.subarray(0, -2000)]);
    await captureScreen(page, 'photos-refused', t('errors.image_corrupt'));

    await pressButton(page, t('photos.upload.cancel', { photoNumber: 2 }));
    await goOffline(page, t);
    await addPhotos(page, t, [failingFile]);
    await captureScreen(page, 'photos-offline', t('errors.network_error'));

    await goOnline(page);
    // A route that is never continued keeps the upload in progress.
    await page.route('**/media', () => {});
    await addPhotos(page, t, [stalledFile]);
    await page.getByRole('progressbar').waitFor();
    await captureScreen(page, 'photos-uploading');

    await pressButton(page, t('common.back'));
    await captureScreen(page, 'photos-leave', t('photos.leave.title'));
  },
};
