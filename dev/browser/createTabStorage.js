const KEY_PREFIX = 'rebond.storage.';

/** AsyncStorage over sessionStorage, which is per tab and about as large as Android's store. */
export function createTabStorage() {
  return {
    getItem: async (key) => sessionStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => sessionStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => sessionStorage.removeItem(KEY_PREFIX + key),
    multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(KEY_PREFIX + key)),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
  };
}
