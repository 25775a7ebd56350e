import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n/i18n.js';
import { createAnonymousHttpClient } from '../http/createHttpClient.js';
import { reportUnexpectedError, SignedOutError } from '../http/RequestError.js';
import { showToast } from '../toasts.js';
import { addExpiryTime } from './tokenExpiry.js';

/**
 * Creates the owner of the credentials, `{userId, accessToken, refreshToken, expiresAt}`. They are
 * null in `store` while signed out; `hasExpired` is then true if the server ended the session.
 * `droppedMessageCount` is the number of unsent messages that the sign-out deleted.
 * `isUpdateRequired` is true while the server refuses this version of the app.
 */
export function createSession({ application, config, keychain, crashReporter }) {
  const anonymousClient = createAnonymousHttpClient(config.apiUrl, application.version);
  const store = createStore(() => ({
    credentials: null,
    hasExpired: false,
    droppedMessageCount: 0,
    isUpdateRequired: false,
  }));
  const signOutListeners = new Set();
  let signOutController = new AbortController();
  let pendingRefresh = null;
  // Once true, `store` is at least as recent as the keychain.
  let hasStarted = false;

  function getCredentials() {
    return store.getState().credentials;
  }

  function startSession(credentials) {
    hasStarted = true;
    store.setState({ credentials, hasExpired: false });
  }

  async function clearSession({ hasExpired }) {
    // The listeners are copied first, because signing out unmounts the components that own them.
    const cleanups = [...signOutListeners, keychain.clearCredentials];
    signOutController.abort();
    signOutController = new AbortController();
    pendingRefresh = null;
    store.setState({
      credentials: null,
      hasExpired,
      droppedMessageCount: 0,
      isUpdateRequired: false,
    });
    const results = await Promise.allSettled(cleanups.map(async runCleanup => runCleanup()));
    for (const { reason } of results.filter(result => result.status === 'rejected')) {
      crashReporter.recordError(reason);
    }
  }

  async function clearDeletedAccount() {
    await clearSession({ hasExpired: false });
    showToast(i18n.t('errors.account_deleted'));
  }

  // Only the server's refusal ends the session. After a network error the token still works.
  async function handleRefreshError({ code }) {
    if (code === 'account_deleted') {
      await clearDeletedAccount();
    } else if (code === 'refresh_token_invalid') {
      await clearSession({ hasExpired: true });
    }
  }

  /** Stores `tokens` in the keychain, and resolves to the credentials to continue with. */
  async function storeTokens(credentials, tokens) {
    try {
      await keychain.writeCredentials({ ...credentials, ...tokens });
      return { ...credentials, ...tokens };
    } catch (error) {
      crashReporter.recordError(error);
      // The stored refresh token stays valid only until its successor is used.
      return { ...credentials, accessToken: tokens.accessToken };
    }
  }

  async function rotateTokens(credentials) {
    const { accessToken, refreshToken } = credentials;
    const { data } = await anonymousClient.post('/auth/refresh', { accessToken, refreshToken });
    // The member can sign out during the request, and during the write.
    if (getCredentials() !== credentials) {
      return;
    }
    const nextCredentials = await storeTokens(credentials, addExpiryTime(data));
    if (getCredentials() === credentials) {
      store.setState({ credentials: nextCredentials });
    }
  }

  async function awaitSharedRefresh(credentials, canEndSession) {
    pendingRefresh ??= rotateTokens(credentials).finally(() => {
      pendingRefresh = null;
    });
    try {
      await pendingRefresh;
    } catch (error) {
      if (canEndSession && getCredentials() === credentials) {
        await handleRefreshError(error);
      }
      throw error;
    }
  }

  return {
    store,
    appVersion: application.version,
    clearDeletedAccount,
    getCredentials,
    /** Returns a signal that aborts at the next sign-out. */
    getSignOutSignal: () => signOutController.signal,
    setDroppedMessageCount: droppedMessageCount => store.setState({ droppedMessageCount }),
    setUpdateRequired: isUpdateRequired => store.setState({ isUpdateRequired }),

    /** Loads the stored credentials. The interface and the background task both call it. */
    async restoreSession() {
      if (hasStarted) {
        return;
      }
      const credentials = await keychain.readCredentials();
      if (credentials && !hasStarted) {
        startSession(credentials);
      }
    },

    async signIn({ identityToken, nonce }) {
      const { data } = await anonymousClient.post('/auth/session', { identityToken, nonce });
      const { user, accessToken, refreshToken } = data;
      const credentials = addExpiryTime({ userId: user.id, accessToken, refreshToken });
      await keychain.writeCredentials(credentials);
      startSession(credentials);
    },

    /** Clears the phone first, so that signing out also works offline. */
    async signOut() {
      const credentials = getCredentials();
      await clearSession({ hasExpired: false });
      if (credentials) {
        await anonymousClient
          .delete('/auth/session', { data: { refreshToken: credentials.refreshToken } })
          .catch(error => reportUnexpectedError(crashReporter, error));
      }
    },

    /**
     * Replaces `staleCredentials`, which the server refused. Concurrent callers share one request.
     * Rejects if that account is no longer signed in, so a call is never repeated as another member.
     * A refusal of the refresh token ends the session only if a caller has `canEndSession`.
     */
    async refreshCredentials(staleCredentials, { canEndSession = true } = {}) {
      const credentials = getCredentials();
      if (credentials && credentials.accessToken === staleCredentials?.accessToken) {
        await awaitSharedRefresh(credentials, canEndSession);
      }
      if (!staleCredentials || getCredentials()?.userId !== staleCredentials.userId) {
        throw new SignedOutError();
      }
    },

    /** Runs and awaits `listener` at sign-out. Returns a function that removes it. */
    addSignOutListener(listener) {
      signOutListeners.add(listener);
      return () => {
        signOutListeners.delete(listener);
      };
    },
  };
}
