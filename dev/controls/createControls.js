import { createStore } from './createStore';

export const CONTROLS_STORAGE_KEY = 'rebond.devControls';

const DEFAULT_STATE = {
  isOffline: false,
  deniedPermissions: [],
  position: { lat: 45.764, lng: 4.836 },
  mediaStoreMode: 'normal',
  isLiveVideoDropped: false,
  pickedMedia: 'photo',
  missingVendors: [],
  selectedAccount: null,
};

/**
 * The state that drives the fakes, and the log of what they were asked to do.
 * `storedJson` is the last value passed to `saveJson`, or null.
 */
export function createControls({ storedJson, saveJson }) {
  const store = createStore({ ...DEFAULT_STATE, ...JSON.parse(storedJson) });
  store.subscribe((state) => saveJson(JSON.stringify(state)));
  const eventLog = createStore({ events: [] });
  const getEvents = () => eventLog.getState().events;
  return {
    ...store,
    isPermissionGranted: (permission) => !store.getState().deniedPermissions.includes(permission),
    getEvents,
    subscribeToEvents: eventLog.subscribe,
    recordEvent: (type, details) =>
      eventLog.update({ events: [...getEvents(), { type, ...details }] }),
  };
}
