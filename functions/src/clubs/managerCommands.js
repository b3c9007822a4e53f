import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { MAX_MANAGER_COUNT } from '../../domain/clubs/club.js';
import { paths } from '../../domain/links.js';
import { isActivePlayer } from '../../domain/profile.js';
import { idSchema } from '../../domain/schemas.js';
import { assertNotBlocked } from '../matches/assertNotBlocked.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument, getDocuments } from '../shared/documents.js';
import { notify } from '../shared/notify.js';
import { readManagedClub } from './readClub.js';

const schema = object({ clubId: idSchema.required(), userId: idSchema.required() });

function notifyManager(transaction, context, { club, userId, type }) {
  notify(transaction, context, {
    userId,
    eventKey: `manager_${club.id}`,
    type,
    actorId: context.callerId,
    path: paths.club(club.id),
    values: { clubName: club.name },
  });
}

async function assertCanBecomeManager(transaction, context, club, userId) {
  if (club.managerIds.length >= MAX_MANAGER_COUNT) {
    throw new AppError('managerLimitReached', `Manager limit reached: clubId=${club.id}`, {
      values: { limit: MAX_MANAGER_COUNT },
    });
  }
  if (!isActivePlayer(await getDocument(transaction, context.db.doc(`users/${userId}`)))) {
    throw new AppError('playerUnavailable', `Inactive player: userId=${userId}`);
  }
  await assertNotBlocked(transaction, context, [userId]);
}

export const addManager = {
  schema,
  handler: (context, { clubId, userId }) =>
    context.db.runTransaction(async (transaction) => {
      const club = await readManagedClub(transaction, context, clubId);
      if (club.managerIds.includes(userId)) {
        return;
      }
      await assertCanBecomeManager(transaction, context, club, userId);
      await consumeDailyLimits(transaction, context, { managers: 1 });
      transaction.update(context.db.doc(`clubs/${clubId}`), {
        managerIds: [...club.managerIds, userId],
      });
      notifyManager(transaction, context, { club, userId, type: 'clubManagerAdded' });
    }),
};

/** A manager leaves by removing their own id. */
export const removeManager = {
  schema,
  handler: (context, { clubId, userId }) =>
    context.db.runTransaction(async (transaction) => {
      const club = await readManagedClub(transaction, context, clubId);
      if (!club.managerIds.includes(userId)) {
        return;
      }
      const managerIds = club.managerIds.filter((managerId) => managerId !== userId);
      const remainingManagers = await getDocuments(
        transaction,
        managerIds.map((managerId) => context.db.doc(`users/${managerId}`)),
      );
      if (!remainingManagers.some(isActivePlayer)) {
        throw new AppError('lastManager', `The last active manager cannot leave: clubId=${clubId}`);
      }
      transaction.update(context.db.doc(`clubs/${clubId}`), { managerIds });
      if (userId !== context.callerId) {
        notifyManager(transaction, context, { club, userId, type: 'clubManagerRemoved' });
      }
    }),
};
