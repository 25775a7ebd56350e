/** Picks `buffers` as library photos in the open photo editor. `t` translates in its language. */
export async function addPhotos(page, t, buffers) {
  await page.getByRole('button', { name: t('photos.add') }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: t('photos.source.library') }).click(),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
