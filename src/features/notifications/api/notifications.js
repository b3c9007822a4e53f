import { inboxQuery } from '@rebond/functions/domain/queries/notifications';
import { doc, writeBatch } from 'firebase/firestore';
import { assertOnline } from '../../../api/errors';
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
  assertOnline();
  let cursor;
  do {
    const page = await fetchPage(firebase, inboxQuery, { userId, isRead: false }, { cursor });
    const notifications = page.items.filter((item) => path === undefined || item.path === path);
    const batch = writeBatch(firebase.firestore);
    for (const { id } of notifications) {
      batch.update(doc(firebase.firestore, `notifications/${id}`), { isRead: true });
    }
    await batch.commit();
    cursor = page.nextCursor;
  } while (cursor);
}
