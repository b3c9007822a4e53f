import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const message = {
  id: 'reminder',
  title: 'Open de Lyon',
  body: 'In 1 hour',
  path: '/tournaments/a',
};
const pressEvent = { type: EventType.PRESS, detail: { notification: { data: message } } };
const getFutureTime = () => Date.now() + 3_600_000;
let notifications;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createLocalNotifications(AsyncStorage);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('resolves the status %s as %s', async (status, isGranted) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });
  await expect(notifications.requestPermission()).resolves.toBe(isGranted);
});

describe('display', () => {
  test('uses the channel that it creates', async () => {
    await notifications.display(message);
    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channel.id);
  });

  test('escapes HTML on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await notifications.display({ ...message, title: '<b>Léo</b> & Inès' });
    platform.restore();
    const [{ title }] = notifee.displayNotification.mock.lastCall;
    expect(title).toBe('&lt;b&gt;Léo&lt;/b&gt; &amp; Inès');
  });

  test('shows concurrent messages with one id once', async () => {
    await Promise.all([notifications.display(message), notifications.display(message)]);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('skips a message whose scheduled copy fired before a restart', async () => {
    await notifications.schedule(message, getFutureTime());
    await createLocalNotifications(AsyncStorage).display(message);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('replaces a scheduled copy that has not fired', async () => {
    await notifications.schedule(message, getFutureTime());
    notifee.getTriggerNotificationIds.mockResolvedValue([message.id]);
    await notifications.display(message);
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(message.id);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('cancels the scheduled message that it supersedes', async () => {
    await notifications.display({ ...message, id: 'rescheduled', supersededId: message.id });
    expect(notifee.cancelNotification).toHaveBeenCalledWith(message.id);
  });

  test('shows a message whose scheduled copy was cancelled', async () => {
    await notifications.schedule(message, getFutureTime());
    await notifications.cancel(message.id);
    await notifications.display(message);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('schedule', () => {
  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s uses %s', async (setting, alarmType) => {
    const android = { alarm: AndroidNotificationSetting[setting] };
    notifee.getNotificationSettings.mockResolvedValueOnce({ android });
    const timestamp = getFutureTime();
    await notifications.schedule(message, timestamp);
    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp,
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  test('ignores a time that has elapsed', async () => {
    await notifications.schedule(message, 0);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reaches listeners from %s', (source) => {
    const listener = jest.fn();
    notifications.onPress(listener);
    notifee[source].mock.lastCall[0](pressEvent);
    expect(listener).toHaveBeenCalledWith(message.path);
  });

  test('is not confused with a dismissal', () => {
    const listener = jest.fn();
    notifications.onPress(listener);
    notifee.onForegroundEvent.mock.lastCall[0]({ ...pressEvent, type: EventType.DISMISSED });
    expect(listener).not.toHaveBeenCalled();
  });

  test('that launched the app is the initial path', async () => {
    notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
    await expect(notifications.getInitialPath()).resolves.toBe(message.path);
  });

  test('that precedes every listener is the initial path, once', async () => {
    notifee.onForegroundEvent.mock.lastCall[0](pressEvent);
    await expect(notifications.getInitialPath()).resolves.toBe(message.path);
    await expect(notifications.getInitialPath()).resolves.toBeNull();
  });
});
