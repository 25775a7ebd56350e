const STORAGE_KEY = 'credentials';

/** Keeps the credentials in sessionStorage, so that each tab is a separate phone. */
export const browserKeychain = {
  readCredentials: async () => JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
  writeCredentials: async credentials =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => sessionStorage.removeItem(STORAGE_KEY),
};
