import {
  catalogShardsQuery,
  clubTournamentsQuery,
  tournamentListQuery,
} from '@rebond/functions/domain/queries/tournaments';
import { MANIFEST_PATH } from '@rebond/functions/domain/tournaments/catalog';
import { assertOnline } from '../../../api/errors';
import { fetchDocument, fetchDocuments, fetchPage } from '../../../api/firestore';

export function fetchTournamentPage(firebase, parameters, cursor) {
  return fetchPage(firebase, tournamentListQuery, parameters, { cursor });
}

export function fetchClubTournamentPage(firebase, parameters, cursor) {
  return fetchPage(firebase, clubTournamentsQuery, parameters, { cursor });
}

/** Resolves the version of each shard, by shard id. */
export async function fetchShardVersions(firebase) {
  assertOnline();
  return (await fetchDocument(firebase, MANIFEST_PATH))?.shardVersions ?? {};
}

export function fetchShards(firebase, shardIds) {
  return fetchDocuments(firebase, catalogShardsQuery, { shardIds }, { pageSize: shardIds.length });
}
