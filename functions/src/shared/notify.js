import { encodeTimes } from '../../domain/timeFields.js';

/**
 * Adds a notification to the inbox of `userId` through `writer`, a transaction or batch.
 * `eventKey` identifies the event: writing the same key again does not push a second time.
 * `values` go into the text and never hold a player's name; `actorId` stands for it.
 */
export function notify(writer, { db, currentTime }, notification) {
  const { userId, eventKey, type, path, actorId = null, values = {} } = notification;
  writer.set(
    db.doc(`notifications/${userId}_${eventKey}`),
    encodeTimes({ userId, type, path, actorId, values, isRead: false, createdAt: currentTime }),
  );
}
