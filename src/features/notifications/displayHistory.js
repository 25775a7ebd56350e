const STORAGE_KEY = 'displayedNotifications';
// The server lists at most 100, and each repeated delivery moves its entry to the end.
const MAX_ENTRY_COUNT = 300;

// The interface and the background task share one runtime, so this serialises the updates of both.
let lastUpdate = Promise.resolve();

/** Resolves to the `{id, type, matchId}` of each notification that this phone has displayed. */
export async function readDisplayHistory(accountStorage) {
  return JSON.parse(await accountStorage.getItem(STORAGE_KEY)) ?? [];
}

/** Awaits `runDisplay()`, unless this phone has displayed the notification `id` in any launch. */
export function runDisplayOnce(accountStorage, { id, type, matchId }, runDisplay) {
  const update = lastUpdate.then(async () => {
    const entries = await readDisplayHistory(accountStorage);
    if (!entries.some(entry => entry.id === id)) {
      await runDisplay();
    }
    const nextEntries = [...entries.filter(entry => entry.id !== id), { id, type, matchId }];
    await accountStorage.setItem(STORAGE_KEY, JSON.stringify(nextEntries.slice(-MAX_ENTRY_COUNT)));
  });
  lastUpdate = Promise.allSettled([update]);
  return update;
}
