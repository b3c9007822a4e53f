/** An observable object whose `subscribe` and `getState` fit `useSyncExternalStore`. */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` with `selectValue(state)` now, then each time that value changes. */
export function watchStoreValue(store, selectValue, listener) {
  let currentValue = selectValue(store.getState());
  listener(currentValue);
  return store.subscribe((state) => {
    if (selectValue(state) !== currentValue) {
      currentValue = selectValue(state);
      listener(currentValue);
    }
  });
}
