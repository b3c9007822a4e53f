import { object, string } from 'yup';
import { idSchema } from '../../domain/schemas.js';
import {
  createTournamentDocument,
  tournamentSchema,
} from '../../domain/tournaments/tournamentSchema.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument } from '../shared/documents.js';
import { getShardId, prepareShardWrite } from '../tournaments/saveTournament.js';
import { assertDateNotElapsed, assertOwner } from './assertions.js';
import { updateTournament } from './changeTournament.js';

// The ids of samples and imported tournaments contain a hyphen, so a client cannot take one.
const CLIENT_ID_PATTERN = /^[A-Za-z0-9]{1,40}$/;

/** Publishes for the club `clubId`, or in the organizer's own name when it is null. */
export const createTournament = {
  schema: object({
    tournamentId: string().required().matches(CLIENT_ID_PATTERN),
    clubId: idSchema.nullable().defined(),
    fields: tournamentSchema.required().noUnknown(),
  }),
  async handler(context, { tournamentId, clubId, fields }) {
    const { db, callerId, currentTime } = context;
    const identity = { id: tournamentId, clubId, organizerId: clubId ? null : callerId };

    const isRetry = await db.runTransaction(async (transaction) => {
      const club = await assertOwner(transaction, context, identity);
      const storedTournament = await getDocument(
        transaction,
        db.doc(`tournaments/${tournamentId}`),
      );
      if (storedTournament) {
        return true;
      }
      assertDateNotElapsed(context, fields.startDate, fields.region);

      const isClubUnverified = club?.isVerified === false;
      const writeShard = await prepareShardWrite(transaction, context, getShardId(tournamentId));
      await consumeDailyLimits(transaction, context, {
        tournaments: 1,
        ...(isClubUnverified && { unverifiedClubTournaments: 1 }),
      });
      const tournament = createTournamentDocument({
        // A strict validation lets a client omit the optional fields, and the cast fills them in.
        ...tournamentSchema.cast(fields),
        ...identity,
        isClubUnverified,
        createdAt: currentTime,
      });
      writeShard({ savedTournaments: [tournament] });
      return false;
    });

    // The first response was lost, and the form may have been edited since.
    if (isRetry) {
      await updateTournament.handler(context, { tournamentId, changes: fields });
    }
  },
};
