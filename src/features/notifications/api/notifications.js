import { inboxQuery } from '@rebond/functions/domain/queries/notifications';
import { fetchPage, updateDocument, watchDocuments } from '../../../api/firestore';

export function fetchInboxPage(firebase, userId, cursor) {
  return fetchPage(firebase, inboxQuery, { userId }, { cursor });
}

/** Follows one page of the most recent unread notifications. */
export function watchUnreadNotifications(firebase, userId) {
  return watchDocuments(firebase, inboxQuery, { userId, isRead: false });
}

export function markAsRead(firebase, notificationId) {
  return updateDocument(firebase, `notifications/${notificationId}`, { isRead: true });
}

/** Marks every unread notification, or only those that open `path`. */
export async function markAllAsRead(firebase, userId, path) {
  let cursor;
  do {
    const page = await fetchPage(firebase, inboxQuery, { userId, isRead: false }, { cursor });
    const notifications = page.items.filter((item) => path === undefined || item.path === path);
    await Promise.all(notifications.map(({ id }) => markAsRead(firebase, id)));
    cursor = page.nextCursor;
  } while (cursor);
}
