import { pressButton } from './pageActions.js';

/** Picks `buffers` as library photos in the open photo editor. `t` translates in its language. */
export async function addPhotos(page, t, buffers) {
  await pressButton(page, t('photos.add'));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('photos.source.library')),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
