import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationHistory } from './notificationHistory';

// Android shows the channel name in its settings; this one reads the same in French and English.
const CHANNEL = {
  id: 'default',
  name: 'Notifications',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const isAuthorized = (settings) => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Notifee parses text as HTML on Android, and messages contain names that users chose. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function createNotification({ id, title, body, path }) {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { sound: 'default' },
  };
}

/** Android 14 denies exact alarms by default and never fires one that it has denied. */
async function createTrigger(time) {
  const { android } = await notifee.getNotificationSettings();
  const type =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp: time, alarmManager: { type } };
}

/** Call at the top level of the entry point: Android delivers background presses without a UI. */
export function createLocalNotifications(storage) {
  const history = createNotificationHistory(storage);
  const pressListeners = new Set();
  let undeliveredPath = null;

  async function handleEvent({ type, detail }) {
    const path = detail.notification?.data?.path;
    if (type !== EventType.PRESS || !path) return;
    undeliveredPath = pressListeners.size === 0 ? path : null;
    pressListeners.forEach((listener) => listener(path));
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function cancel(id) {
    await notifee.cancelNotification(id);
    await history.remove(id);
  }

  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel,

    async display(message) {
      if (message.supersededId) await cancel(message.supersededId);
      const isScheduled = (await notifee.getTriggerNotificationIds()).includes(message.id);
      const isNew = await history.add(message.id);
      if (isScheduled) await notifee.cancelTriggerNotification(message.id);
      if (isNew || isScheduled)
        await notifee.displayNotification(await createNotification(message));
    },

    async schedule(message, time) {
      const notification = await createNotification(message);
      const trigger = await createTrigger(time);
      // Notifee throws on a timestamp that has elapsed.
      if (time <= Date.now()) return;
      await notifee.createTriggerNotification(notification, trigger);
      await history.add(message.id);
    },

    async cancelAll() {
      await notifee.cancelAllNotifications();
      await history.clear();
    },

    async getInitialPath() {
      const initial = await notifee.getInitialNotification();
      const path = undeliveredPath ?? initial?.notification.data?.path ?? null;
      undeliveredPath = null;
      return path;
    },

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
