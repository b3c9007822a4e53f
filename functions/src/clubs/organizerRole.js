import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { organizerRequestSchema } from '../../domain/clubs/organizerRequest.js';
import { organizerRequestsQuery } from '../../domain/queries/clubs.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { readPlayer } from '../safety/readPlayer.js';
import { getAllDocuments } from '../shared/bulkOperations.js';
import { getDocument, getDocuments } from '../shared/documents.js';
import { notify } from '../shared/notify.js';

const getRequestReference = (db, userId) => db.doc(`organizerRequests/${userId}`);

function notifyDecision(transaction, context, userId, type) {
  notify(transaction, context, { userId, eventKey: 'organizer', type, path: '/organizer' });
}

/** A player has one request, which a new one replaces. */
export const requestOrganizerRole = {
  schema: organizerRequestSchema,
  async handler({ db, caller, currentTime }, values) {
    if (!caller.isOrganizer) {
      await getRequestReference(db, caller.id).set(
        encodeTimes({ ...values, status: 'pending', createdAt: currentTime }),
      );
    }
  },
};

export const withdrawOrganizerRequest = {
  schema: object({}),
  async handler({ db, callerId }) {
    await getRequestReference(db, callerId).delete();
  },
};

export async function listOrganizerRequests({ db }) {
  const requests = await getAllDocuments(db, organizerRequestsQuery, { status: 'pending' });
  const users = await getDocuments(
    db,
    requests.map(({ id }) => db.doc(`users/${id}`)),
  );
  return requests.map(({ id, organization, message, createdAt }, index) => ({
    userId: id,
    displayName: users[index].displayName,
    organization,
    message,
    createdAt,
  }));
}

export function setOrganizerRole(context, userId, isOrganizer) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const user = await readPlayer(transaction, context, userId);
    transaction.update(db.doc(`users/${userId}`), { isOrganizer });
    transaction.delete(getRequestReference(db, userId));
    if (isOrganizer && !user.isOrganizer) {
      notifyDecision(transaction, context, userId, 'organizerGranted');
    }
  });
}

export function declineOrganizerRequest(context, userId) {
  const reference = getRequestReference(context.db, userId);
  return context.db.runTransaction(async (transaction) => {
    if ((await getDocument(transaction, reference))?.status !== 'pending') {
      throw new AppError('notFound', `No pending organizer request: userId=${userId}`);
    }
    transaction.update(reference, { status: 'declined' });
    notifyDecision(transaction, context, userId, 'organizerDeclined');
  });
}
