// `t` translates into the language of `page`.

export function openTab(page, t, tabName) {
  return page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click();
}

/** Opens the chat or new match with `firstName` from any tab. */
export async function openChat(page, t, firstName) {
  await openTab(page, t, 'Chats');
  await page.getByRole('button', { name: new RegExp(`^${firstName},`) }).click();
  await page.getByRole('textbox').waitFor();
}

async function openFromMyProfile(page, t, buttonName, titleKey) {
  await openTab(page, t, 'MyProfile');
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('heading', { name: t(titleKey) }).waitFor();
}

export function openSettings(page, t) {
  return openFromMyProfile(page, t, t('settings.title'), 'settings.title');
}

export function openEditPhotos(page, t) {
  return openFromMyProfile(page, t, /^Photo 1/, 'photos.title');
}

export function openModeration(page, t) {
  return openFromMyProfile(page, t, t('moderation.title'), 'moderation.title');
}
