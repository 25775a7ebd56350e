import { createFakePush } from '../fakePush.js';

const STORAGE_KEY = 'notificationPermission';

/**
 * Creates the fake PushService, whose permission outlives a reload. It starts ungranted when a new
 * member signs in through `accountProvider`, and granted for the other test logins.
 */
export function createBrowserPush(accountProvider) {
  const push = createFakePush();
  push.setPermission(sessionStorage.getItem(STORAGE_KEY) ?? 'undetermined');
  push.store.subscribe(({ permission }) => sessionStorage.setItem(STORAGE_KEY, permission));
  accountProvider.store.subscribe(({ identity }) => {
    if (identity) {
      push.setPermission(identity.identityToken.startsWith('dev:new') ? 'undetermined' : 'granted');
    }
  });
  return push;
}
