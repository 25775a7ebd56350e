/** Returns the visible button whose accessible name is exactly `name`. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openModeration(page, t) {
  await page.getByRole('tab', { name: t('common.tabs.MyProfile') }).click();
  await page.getByRole('button', { name: t('profile.menu.moderation') }).click();
}

export async function selectQueue(page, t, queue) {
  await page.getByRole('tab', { name: t(`moderation.queues.${queue}`) }).click();
}
