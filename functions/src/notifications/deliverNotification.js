import { createAlertMessage, shouldAlert } from '../../domain/notificationDelivery.js';
import { isActivePlayer } from '../../domain/profile.js';
import { playerDeviceTokensQuery } from '../../domain/queries/notifications.js';
import { buildQuery, getDocument, getDocuments } from '../shared/documents.js';

const MAX_DEVICE_COUNT = 10;

function needsPush(notification) {
  return notification !== null && !notification.isRead && !notification.isPushed;
}

/** Resolves null when the recipient must not be alerted. */
async function loadMessage(db, notification) {
  const { userId, actorId } = notification;
  const [recipient, settings, relations, actor] = await getDocuments(db, [
    db.doc(`users/${userId}`),
    db.doc(`settings/${userId}`),
    db.doc(`relations/${userId}`),
    ...(actorId ? [db.doc(`users/${actorId}`)] : []),
  ]);
  if (!isActivePlayer(recipient) || !shouldAlert(notification, { ...settings, ...relations })) {
    return null;
  }
  return createAlertMessage(notification, { language: settings.language, actor });
}

/** Leaves the document unmarked when a later event has rewritten it during the push. */
function markAsPushed(db, reference, { createdAt }) {
  return db.runTransaction(async (transaction) => {
    if ((await getDocument(transaction, reference))?.createdAt === createdAt) {
      transaction.update(reference, { isPushed: true });
    }
  });
}

/** Runs on every write, because a repeated event rewrites its notification, without `isPushed`. */
export const deliverNotification = {
  event: 'written',
  document: 'notifications/{notificationId}',
  async handler({ db, pushSender }, writtenNotification) {
    if (!pushSender || !needsPush(writtenNotification)) {
      return;
    }
    // The event may be a repeat, or describe a document that is now read or deleted.
    const reference = db.doc(`notifications/${writtenNotification.id}`);
    const notification = await getDocument(db, reference);
    const message = needsPush(notification) && (await loadMessage(db, notification));
    if (!message) {
      return;
    }

    const { docs: devices } = await buildQuery(db, playerDeviceTokensQuery, notification)
      .limit(MAX_DEVICE_COUNT)
      .get();
    if (devices.length === 0) {
      return;
    }
    const tokens = devices.map((device) => device.get('token'));
    const { invalidTokens } = await pushSender.send({ tokens, message });

    await markAsPushed(db, reference, notification);
    const invalidDevices = devices.filter((device) => invalidTokens.includes(device.get('token')));
    await Promise.all(invalidDevices.map((device) => device.ref.delete()));
  },
};
