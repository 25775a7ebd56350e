export function createMemoryKeychain(initialCredentials) {
  let storedCredentials = initialCredentials;
  return {
    readCredentials: async () => storedCredentials,
    async writeCredentials(credentials) {
      storedCredentials = credentials;
    },
    async clearCredentials() {
      storedCredentials = null;
    },
  };
}
