async function openFromMyProfile(page, t, buttonName) {
  await page.getByRole('tab', { name: t('common.tabs.MyProfile') }).click();
  await page.getByRole('button', { name: buttonName }).click();
}

/** Opens Settings from any tab. `t` translates in the language of `page`. */
export async function openSettings(page, t) {
  await openFromMyProfile(page, t, t('profile.menu.settings'));
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
}

export async function openEditPhotos(page, t) {
  await openFromMyProfile(page, t, /^Photo 1/);
  await page.getByRole('heading', { name: t('photos.title') }).waitFor();
}
