// A publication is stored from the press on Publish until its form closes, so it outlasts the app.
import { idSchema } from '@rebond/functions/domain/schemas';
import { tournamentSchema } from '@rebond/functions/domain/tournaments/tournamentSchema';
import { object } from 'yup';
import { assertOnline } from '../../../api/errors';
import { fetchTournament } from '../../tournamentDetail/api/tournament';

const STORAGE_NAME = 'pendingPublication';

const publicationSchema = object({
  tournamentId: idSchema.required(),
  clubId: idSchema.nullable().defined(),
  fields: tournamentSchema.required(),
});

export function storePublication({ accountStorage }, publication) {
  return accountStorage.write(STORAGE_NAME, publication);
}

export function removePublication({ accountStorage }) {
  return accountStorage.remove(STORAGE_NAME);
}

/** Resolves the stored publication if it never reached the server, and otherwise null. */
export async function fetchUnsentPublication(account) {
  const publication = await account.accountStorage.read(STORAGE_NAME, publicationSchema);
  if (!publication) {
    return null;
  }
  assertOnline();
  if (await fetchTournament(account.firebase, publication.tournamentId)) {
    await removePublication(account);
    return null;
  }
  return publication;
}
