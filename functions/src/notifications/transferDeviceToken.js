import { earlierRegistrationsQuery } from '../../domain/queries/notifications.js';
import { buildQuery } from '../shared/documents.js';

/** A token belongs to the last account that registered it: an offline sign-out leaves its own behind. */
export const transferDeviceToken = {
  event: 'written',
  document: 'deviceTokens/{deviceTokenId}',
  handler({ db }, { token, registeredAt }) {
    return db.runTransaction(async (transaction) => {
      const { docs: earlierRegistrations } = await transaction.get(
        buildQuery(db, earlierRegistrationsQuery, { token, registeredAt }),
      );
      earlierRegistrations.forEach((registration) => transaction.delete(registration.ref));
    });
  },
};
