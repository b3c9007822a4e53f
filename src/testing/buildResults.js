import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import {
  calculateResultDocuments,
  listDocuments,
  LOSING_SETS,
} from '../../functions/testing/resultDocuments';
import { playerKeys } from '../features/players/hooks/playerKeys';
import { buildPlayer } from './renderWithProviders';

const NAMES = {
  camille: 'Camille Martin',
  leo: 'Léo Bernard',
  hugo: 'Hugo Petit',
  ines: 'Inès Roux',
};

export const WIN = { teamA: ['camille', 'leo'], teamB: ['hugo', 'ines'], scheduledAt: Date.now() };
export const LOSS = { ...WIN, sets: LOSING_SETS };

/** Validates `matches` of Camille and Léo in memory, and returns what a screen test needs. */
export function buildResults(matches, initialPoints = 1000) {
  const newPlayers = Object.entries(NAMES).map(([id, displayName]) =>
    buildPlayer({ id, displayName, points: initialPoints, createdAt: Date.now() }),
  );
  const documents = calculateResultDocuments(
    newPlayers,
    matches.map((match, index) => ({ ...match, id: `match-${index}` })),
  );
  const players = newPlayers.map((player) => ({
    ...player,
    ...documents.get(`users/${player.id}`),
  }));

  return {
    documents,
    players,
    player: players[0],
    statistics: documents.get('statistics/camille'),
    playerEntries: players.map((player) => [playerKeys.detail(player.id), player]),
    listAll: (collectionName) => listDocuments(documents, collectionName),
    listOwn: (collectionName) =>
      listDocuments(documents, collectionName).filter(({ userId }) => userId === 'camille'),
    createRelationsEntry: (relations) => [
      playerKeys.relations,
      { ...EMPTY_RELATIONS, ...relations },
    ],
  };
}
