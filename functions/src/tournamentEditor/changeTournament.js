import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { isSchedulable } from '../../domain/schedule/entries.js';
import { idSchema } from '../../domain/schemas.js';
import { getChangedFields, getEditableFields } from '../../domain/tournamentEditor/publishing.js';
import { tournamentSchema } from '../../domain/tournaments/tournamentSchema.js';
import { syncScheduleEntries } from '../schedule/syncScheduleEntries.js';
import { consumeDailyLimits } from '../shared/dailyLimits.js';
import { getDocument } from '../shared/documents.js';
import { getShardId, prepareShardWrite, saveTournament } from '../tournaments/saveTournament.js';
import { assertDateNotElapsed, assertOwner } from './assertions.js';

/** `applyChange(transaction, tournament)` writes the change and resolves with the new tournament. */
async function changeOwnTournament(context, tournamentId, applyChange) {
  const { db } = context;
  const changedTournament = await db.runTransaction(async (transaction) => {
    const tournament = await getDocument(transaction, db.doc(`tournaments/${tournamentId}`));
    if (!tournament) {
      throw new AppError('notFound', `Tournament not found: tournamentId=${tournamentId}`);
    }
    await assertOwner(transaction, context, tournament);
    return applyChange(transaction, tournament);
  });
  await syncScheduleEntries(context, changedTournament);
}

function assertOpen({ currentTime }, tournament) {
  if (!isSchedulable(tournament, currentTime)) {
    throw new AppError('tournamentClosed', `Cancelled or ended: tournamentId=${tournament.id}`);
  }
}

function assertValidChanges(context, tournament, changes) {
  const fields = { ...getEditableFields(tournament), ...changes };
  if (!tournamentSchema.noUnknown().isValidSync(fields, { strict: true })) {
    throw new AppError('invalidInput', `Invalid changes: fields=${Object.keys(changes)}`);
  }
  // A tournament in progress keeps its elapsed start date.
  const firstNewDate =
    fields.startDate === tournament.startDate ? fields.endDate : fields.startDate;
  assertDateNotElapsed(context, firstNewDate, fields.region);
}

/** Takes the changed fields only, so that two managers do not undo each other's edits. */
export const updateTournament = {
  schema: object({ tournamentId: idSchema.required(), changes: object().required() }),
  handler: (context, { tournamentId, changes }) =>
    changeOwnTournament(context, tournamentId, async (transaction, tournament) => {
      assertOpen(context, tournament);
      assertValidChanges(context, tournament, changes);
      const updatedTournament = { ...tournament, ...changes };
      if (Object.keys(getChangedFields(tournament, changes)).length > 0) {
        const writeShard = await prepareShardWrite(transaction, context, getShardId(tournamentId));
        // An edit may notify many players, so it is limited like a publication.
        await consumeDailyLimits(transaction, context, { tournaments: 1 });
        writeShard({ savedTournaments: [updatedTournament] });
      }
      return updatedTournament;
    }),
};

export const cancelTournament = {
  schema: object({ tournamentId: idSchema.required() }),
  handler: (context, { tournamentId }) =>
    changeOwnTournament(context, tournamentId, async (transaction, tournament) => {
      const cancelledTournament = { ...tournament, status: 'cancelled' };
      if (tournament.status !== 'cancelled') {
        assertOpen(context, tournament);
        await saveTournament(transaction, context, cancelledTournament);
      }
      return cancelledTournament;
    }),
};
