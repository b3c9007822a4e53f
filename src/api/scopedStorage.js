const FORMAT_VERSION = 1;

function parseStoredValue(text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/** JSON values in AsyncStorage, under keys that start with `scope`: 'device' or an account's id. */
export function createScopedStorage(storage, scope) {
  const keyPrefix = `rebond/${scope}/`;
  let isClosed = false;
  return {
    /** Resolves null when the value is missing, unreadable, or invalid for the yup `schema`. */
    async read(name, schema) {
      const value = parseStoredValue(await storage.getItem(keyPrefix + name));
      const isValid = !schema || schema.isValidSync(value, { strict: true });
      return isValid ? (value ?? null) : null;
    },
    async write(name, value) {
      if (!isClosed) {
        const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
        await storage.setItem(keyPrefix + name, text);
      }
    },
    /** Ignores later writes, so that a delayed one cannot restore what sign-out removes. */
    close() {
      isClosed = true;
    },
    remove(name) {
      return storage.removeItem(keyPrefix + name);
    },
    async clear() {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
