import { watchStoreValue } from '../controls/createStore';

export function createFakeNetwork(controls) {
  return {
    subscribe: (listener) => watchStoreValue(controls, (state) => !state.isOffline, listener),
  };
}
