const cleanups = [];

/** Runs `runCleanup` after the current test, once the app has unmounted. */
export function registerCleanup(runCleanup) {
  cleanups.push(runCleanup);
}

export async function runCleanups() {
  await Promise.all(cleanups.splice(0).map(runCleanup => runCleanup()));
}
