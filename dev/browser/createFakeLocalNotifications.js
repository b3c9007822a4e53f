import { createStore } from '../controls/createStore';

const STORAGE_KEY = 'rebond.devNotifications';
const TIMER_INTERVAL_MS = 1000;

/** `storage` is synchronous. `bannerStore` and `press` stand for the system's notification UI. */
export function createFakeLocalNotifications({ controls, storage }) {
  const store = createStore(
    JSON.parse(storage.getItem(STORAGE_KEY)) ?? { scheduled: [], displayed: [] },
  );
  store.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)));
  const bannerStore = createStore({ message: null });
  const pressListeners = new Set();

  const hasPermission = async () => controls.isPermissionGranted('notifications');
  const findDisplayed = (id) => store.getState().displayed.find((message) => message.id === id);
  const getScheduledIds = () => store.getState().scheduled.map((entry) => entry.message.id);
  const getScheduledExcept = (id) =>
    store.getState().scheduled.filter((entry) => entry.message.id !== id);
  const getDisplayedExcept = (id) =>
    store.getState().displayed.filter((message) => message.id !== id);

  async function display(message) {
    if (message.supersededId) {
      cancel(message.supersededId);
    }
    store.update({ scheduled: getScheduledExcept(message.id) });
    if (!controls.isPermissionGranted('notifications') || findDisplayed(message.id)) {
      return;
    }
    store.update({ displayed: [...store.getState().displayed, message] });
    controls.recordEvent('notificationDisplayed', message);
    bannerStore.update({ message });
  }

  async function cancel(id) {
    store.update({ scheduled: getScheduledExcept(id), displayed: getDisplayedExcept(id) });
    controls.recordEvent('notificationCancelled', { id });
  }

  function displayDueMessages() {
    for (const { message, time } of store.getState().scheduled) {
      if (time <= Date.now()) {
        display(message);
      }
    }
  }

  setInterval(displayDueMessages, TIMER_INTERVAL_MS);

  return {
    requestPermission: hasPermission,
    hasPermission,
    display,
    async schedule(message, time) {
      if (time <= Date.now()) {
        return;
      }
      store.update({
        scheduled: [...getScheduledExcept(message.id), { message, time }],
        displayed: getDisplayedExcept(message.id),
      });
      controls.recordEvent('notificationScheduled', { ...message, time });
    },
    getScheduledIds: async () => getScheduledIds(),
    cancel,
    async cancelAll() {
      getScheduledIds().forEach(cancel);
      store.update({ displayed: [] });
      bannerStore.update({ message: null });
    },
    // A page is launched by its URL, never by a notification.
    getInitialPath: async () => null,
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    bannerStore,
    press(id) {
      const message = findDisplayed(id);
      if (!message) {
        throw new Error(`No displayed notification: id=${id}`);
      }
      bannerStore.update({ message: null });
      pressListeners.forEach((listener) => listener(message.path));
    },
  };
}
