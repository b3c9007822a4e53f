import { encodeTimes } from '../../domain/timeFields.js';

/**
 * Adds a notification to the inbox of `userId` through `writer`, a transaction or batch.
 * `eventKey` identifies the event: a retry overwrites its notification instead of adding one.
 * `values` go into the text and never hold a player's name; `actorId` stands for it.
 */
export function notify(writer, { db, currentTime }, notification) {
  const { userId, eventKey, type, path, actorId = null, values = {} } = notification;
  writer.set(
    db.doc(`notifications/${userId}_${eventKey}`),
    encodeTimes({ userId, type, path, actorId, values, isRead: false, createdAt: currentTime }),
  );
}
