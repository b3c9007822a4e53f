import { earlierRegistrationsQuery } from '../../domain/queries/notifications.js';
import { buildQuery } from '../shared/documents.js';

/** A token belongs to the last account that registered it: an offline sign-out leaves its own behind. */
export const transferDeviceToken = {
  event: 'written',
  document: 'deviceTokens/{deviceTokenId}',
  async handler({ db }, registration) {
    const { docs } = await buildQuery(db, earlierRegistrationsQuery, registration).get();
    // The precondition keeps a registration that its account has renewed since the read.
    await Promise.all(
      docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
    );
  },
};
