import { View } from 'react-native';

export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

const mockAsync = (result) => jest.fn(async () => result);
const mockSubscription = () => jest.fn(() => () => {});

/** Mocks of every required service. Like the production entry point, it has no vendor service. */
export function createTestServices(overrides = {}) {
  return {
    firebase: { auth: {}, firestore: {}, firestoreLite: {}, functions: {} },
    storage: createMemoryStorage(),
    googleSignIn: { requestIdToken: mockAsync(null), signOut: mockAsync() },
    network: { subscribe: mockSubscription() },
    location: {
      requestPermission: mockAsync(true),
      getPosition: mockAsync({ lat: 45.764, lng: 4.836 }),
    },
    camera: { requestPermission: mockAsync(true), CameraView: View },
    mediaFiles: {
      pick: mockAsync(null),
      compress: jest.fn(async (file) => file),
      persist: jest.fn(async (file) => file),
      remove: mockAsync(),
      removeAll: mockAsync(),
    },
    localNotifications: {
      requestPermission: mockAsync(true),
      hasPermission: mockAsync(true),
      display: mockAsync(),
      schedule: mockAsync(),
      getScheduledIds: mockAsync([]),
      cancel: mockAsync(),
      cancelAll: mockAsync(),
      getInitialPath: mockAsync(null),
      onPress: mockSubscription(),
    },
    shareSheet: { shareText: mockAsync(), shareView: mockAsync(), shareFile: mockAsync() },
    calendar: { addEvent: mockAsync(true) },
    externalLinks: { openUrl: mockAsync(), openDirections: mockAsync(), openSettings: mockAsync() },
    haptics: { play: jest.fn() },
    keepAwake: { activate: mockSubscription() },
    splashScreen: { hide: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    views: { MapView: View, DateTimePicker: View, Skeleton: View, VideoPlayer: View },
    ...overrides,
  };
}
