const STORAGE_KEY = 'notificationHistory';
const MAX_ID_COUNT = 500;

/**
 * The ids of the most recent notifications that were displayed or scheduled. The system forgets a
 * notification once it is dismissed, so deduplication needs a record that survives a restart.
 */
export function createNotificationHistory(storage) {
  let idsPromise;

  function loadIds() {
    idsPromise ??= storage.getItem(STORAGE_KEY).then((text) => new Set(text?.split('\n')));
    return idsPromise;
  }

  async function updateIds(mutate) {
    const ids = await loadIds();
    const previousSize = ids.size;
    mutate(ids);
    const hasChanged = ids.size !== previousSize;
    if (hasChanged) await storage.setItem(STORAGE_KEY, [...ids].slice(-MAX_ID_COUNT).join('\n'));
    return hasChanged;
  }

  return {
    /** Resolves false when `id` was already recorded. */
    add: (id) => updateIds((ids) => ids.add(id)),
    remove: (id) => updateIds((ids) => ids.delete(id)),
    clear: () => updateIds((ids) => ids.clear()),
  };
}
