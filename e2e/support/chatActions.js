/** Opens the Chats tab, then the chat or new match with `firstName`. */
export async function openChat(page, firstName, tabName = 'Chats') {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: new RegExp(`^${firstName},`) }).click();
  await page.getByRole('textbox').waitFor();
}

/** Opens the chat of createMatchedPair's members on two phones: `[manPage, womanPage]`. */
export async function openChatOnBothPhones(openApp, { man, woman }) {
  const pages = await Promise.all([openApp(man), openApp(woman)]);
  await Promise.all([openChat(pages[0], 'Salma'), openChat(pages[1], 'Yusuf')]);
  return pages;
}

export async function sendChatMessage(page, body, sendLabel = 'Send') {
  await page.getByRole('textbox').fill(body);
  await page.getByRole('button', { name: sendLabel, exact: true }).click();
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
