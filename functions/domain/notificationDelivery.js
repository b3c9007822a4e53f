import { createNotificationMessage, NOTIFICATION_TYPES } from './notifications.js';

/** False when a blocked player caused it, or when it has a type that this version does not know. */
export function isNotificationVisible({ type, actorId }, hiddenUserIds) {
  return type in NOTIFICATION_TYPES && !hiddenUserIds.includes(actorId);
}

/** A notification of a muted category stays in the inbox, without an alert on the phone. */
export function shouldAlert(notification, { mutedCategories, hiddenUserIds }) {
  return (
    isNotificationVisible(notification, hiddenUserIds) &&
    !mutedCategories.includes(NOTIFICATION_TYPES[notification.type].category)
  );
}

/**
 * A phone displays each message id once. A repeated event rewrites its notification, so the id
 * includes the time, except for a reminder, which the phone also schedules under the document's id.
 */
export function getMessageId({ id, type, createdAt }) {
  return type === 'tournamentReminder' ? id : `${id}_${createdAt}`;
}

/** Returns the message that the server pushes, and that the phone builds from its inbox. */
export function createAlertMessage(notification, { language, actor }) {
  return {
    ...createNotificationMessage(notification, { language, actor }),
    id: getMessageId(notification),
    recipientId: notification.userId,
    supersededId: notification.values?.supersededId ?? null,
  };
}
