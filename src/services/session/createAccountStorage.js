import AsyncStorage from '@react-native-async-storage/async-storage';

/** Creates a view of AsyncStorage that holds the keys of one account. */
export function createAccountStorage(userId) {
  const keyPrefix = `account:${userId}:`;
  let isDestroyed = false;

  return {
    getItem: key => AsyncStorage.getItem(keyPrefix + key),
    removeItem: key => AsyncStorage.removeItem(keyPrefix + key),
    async setItem(key, value) {
      // A throttled write can arrive after sign-out.
      if (!isDestroyed) {
        await AsyncStorage.setItem(keyPrefix + key, value);
      }
    },
    async destroyStorage() {
      isDestroyed = true;
      const keys = await AsyncStorage.getAllKeys();
      await Promise.all(
        keys.filter(key => key.startsWith(keyPrefix)).map(key => AsyncStorage.removeItem(key)),
      );
    },
  };
}
