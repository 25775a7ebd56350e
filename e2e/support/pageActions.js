/** Locates the button whose accessible name is exactly `name`, or matches that RegExp. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Clicks `locator` after any DoubleTapGuard, during which Playwright would back off and scroll. */
export async function pressControl(locator) {
  await locator.waitFor();
  await locator
    .page()
    .waitForFunction(() => !document.querySelector('[data-testid="double-tap-guard"]'));
  await locator.click();
}

export function pressButton(page, name) {
  return pressControl(getButton(page, name));
}

/** Waits until `text` is visible. Screens lower in the stack stay in the page, hidden. */
export function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

/** Presses the mouse on `locator` and moves it right by `distance` points, without releasing it. */
export async function dragRight(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
}

/** Disables the network and waits for the offline banner. `t` translates into its language. */
export async function goOffline(page, t) {
  await page.context().setOffline(true);
  await waitForText(page, t('common.offline'));
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

/** Fails every request that matches `urlPattern`, until `page.unrouteAll()`. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, route => route.abort());
}

/** Runs the action `label` of a stand-in from the preview's Simulations menu. */
export async function runSimulation(page, label) {
  await page.getByTestId('stand-in-menu').click();
  await pressButton(page, label);
}

export function hideNotificationBanners(page) {
  return page.addStyleTag({ content: '[data-testid="notification-banner"] { display: none; }' });
}

/** Scrolls the heading `name` to just below a floating header. */
export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '124px';
    heading.scrollIntoView();
  });
}
