/**
 * Creates a pool of browser contexts. A first page, which stays open, keeps each context's renderer
 * process alive, so later pages reuse its compiled bundle. Compiling takes half of a launch.
 */
export function createContextPool(browser, previewUrl) {
  const entries = [];

  async function createEntry(locale) {
    const context = await browser.newContext({
      locale,
      timezoneId: 'Europe/Paris',
      reducedMotion: 'reduce',
    });
    const firstPage = await context.newPage();
    // Any file of the same site that does not start the app.
    await firstPage.goto(`${previewUrl}/metadata.json`);
    const entry = { locale, context, devTools: await context.newCDPSession(firstPage) };
    entries.push(entry);
    return entry;
  }

  async function resetEntry(entry) {
    const [, ...appPages] = entry.context.pages();
    await Promise.all(appPages.map(page => page.close()));
    await entry.context.setOffline(false);
    await entry.devTools.send('Storage.clearDataForOrigin', {
      origin: previewUrl,
      storageTypes: 'cookies,indexeddb,local_storage',
    });
    entry.isIdle = true;
  }

  return {
    /** Resolves to a context in `locale` that has no stored data and no other page of the app. */
    async acquireContext(locale) {
      const idleEntry = entries.find(entry => entry.isIdle && entry.locale === locale);
      const entry = idleEntry ?? (await createEntry(locale));
      entry.isIdle = false;
      return entry.context;
    },

    releaseContexts: () => Promise.all(entries.filter(entry => !entry.isIdle).map(resetEntry)),
  };
}
