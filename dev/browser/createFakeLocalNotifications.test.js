import { createControls } from '../controls/createControls';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';

const MESSAGE = {
  id: 'reminder',
  title: 'Open de Lyon',
  body: 'In 1 hour',
  path: '/tournaments/1',
};

function loadPage(storedItems = new Map()) {
  const controls = createControls({ storedJson: null, saveJson: jest.fn() });
  const storage = {
    getItem: (key) => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
  };
  return {
    notifications: createFakeLocalNotifications({ controls, storage }),
    getDisplayCount: () =>
      controls.getEvents().filter((event) => event.type === 'notificationDisplayed').length,
  };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('displays an id once', async () => {
  const { notifications, getDisplayCount } = loadPage();
  await notifications.display(MESSAGE);
  await notifications.display(MESSAGE);
  expect(getDisplayCount()).toBe(1);
});

test('displays a message scheduled before a reload at its time', async () => {
  const storedItems = new Map();
  await loadPage(storedItems).notifications.schedule(MESSAGE, 5000);
  const { getDisplayCount } = loadPage(storedItems);
  jest.advanceTimersByTime(4999);
  expect(getDisplayCount()).toBe(0);
  jest.advanceTimersByTime(1);
  expect(getDisplayCount()).toBe(1);
});
