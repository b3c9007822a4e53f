import { createNotificationMessage } from '@rebond/functions/domain/notifications';
import {
  createReminderNotification,
  isReminderId,
} from '@rebond/functions/domain/schedule/reminders';

// iOS keeps the 64 soonest pending notifications of an app.
const MAX_SCHEDULED_COUNT = 60;

/** Makes the phone's scheduled reminders equal to those of `entries`. */
export async function syncLocalReminders(localNotifications, { entries, language }) {
  const reminders = entries
    .filter((entry) => entry.remindAt !== null)
    .sort((left, right) => left.remindAt - right.remindAt)
    .map((entry) => ({
      ...entry,
      message: createNotificationMessage(createReminderNotification(entry), { language }),
    }));

  // A reminder that is due or sent is not cancelled: the phone may be about to display it.
  const currentIds = reminders.map(({ message }) => message.id);
  for (const id of await localNotifications.getScheduledIds()) {
    if (isReminderId(id) && !currentIds.includes(id)) {
      await localNotifications.cancel(id);
    }
  }

  const pendingReminders = reminders.filter(
    ({ remindAt, reminderSent }) => !reminderSent && remindAt > Date.now(),
  );
  for (const { message, remindAt } of pendingReminders.slice(0, MAX_SCHEDULED_COUNT)) {
    await localNotifications.schedule(message, remindAt);
  }
}
