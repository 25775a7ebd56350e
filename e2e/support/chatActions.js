import { openChat } from './navigation.js';
import { pressButton } from './pageActions.js';

/** Opens the chat of createMatchedPair's members on two phones: `[manPage, womanPage]`. */
export async function openChatOnBothPhones(openApp, t, { man, woman }) {
  const pages = await Promise.all([openApp(man), openApp(woman)]);
  await Promise.all([openChat(pages[0], t, 'Salma'), openChat(pages[1], t, 'Yusuf')]);
  return pages;
}

export async function sendChatMessage(page, t, body) {
  await page.getByRole('textbox').fill(body);
  await pressButton(page, t('chat.composer.send'));
}

/** Locates the bubble, with its time, ticks and reactions, whose text includes `body`. */
export function locateMessage(page, body) {
  return page.getByTestId('message-list').getByLabel(body);
}

/** Holds the bubble of `body` until its menu opens. */
export async function longPressMessage(page, body) {
  await locateMessage(page, body).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
