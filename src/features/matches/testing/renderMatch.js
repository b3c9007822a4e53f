import { buildMatch } from '../../../../functions/testing/buildMatch';
import { createScopedStorage } from '../../../api/scopedStorage';
import { createMemoryStorage } from '../../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { matchKeys } from '../hooks/matchKeys';
import { SCORE_QUEUE } from '../scoreQueue';

export const PLAYERS = {
  camille: buildPlayer({ id: 'camille', displayName: 'Camille Martin' }),
  leo: buildPlayer({ id: 'leo', displayName: 'Léo Bernard' }),
  hugo: buildPlayer({ id: 'hugo', displayName: 'Hugo Petit' }),
  ines: buildPlayer({ id: 'ines', displayName: 'Inès Roux' }),
};

/** Camille and Léo against Hugo and Inès. Camille creates and submits, and Hugo votes. */
export function buildTestMatch(state, fields) {
  return buildMatch({ id: 'match', players: Object.values(PLAYERS), state, ...fields });
}

export function buildQueueEntry(overrides) {
  const { id: matchId, venueText, teamA, teamB } = buildTestMatch('ready');
  const score = { operationId: 'entry', baseVersion: 0, sets: [{ a: 7, b: 5 }], isFinal: false };
  return { matchId, venueText, teamA, teamB, failureReason: null, ...score, ...overrides };
}

/** Renders `element` for `viewerId` with `match` and its players cached, and `queue` stored. */
export async function renderMatch(element, match, options = {}) {
  const { viewerId = 'camille', queue = [], cachedData = [], params, isOnline } = options;
  const storage = createMemoryStorage();
  await createScopedStorage(storage, viewerId).write(SCORE_QUEUE.name, queue);

  const result = await renderWithProviders(element, {
    player: PLAYERS[viewerId] ?? buildPlayer({ id: viewerId }),
    params: params ?? { matchId: 'match' },
    isOnline,
    services: { storage },
    cachedData: [
      [matchKeys.detail('match'), match],
      ...Object.values(PLAYERS).map((player) => [playerKeys.detail(player.id), player]),
      ...cachedData,
    ],
  });
  return { ...result, readQueue: () => result.accountStorage.read(SCORE_QUEUE.name) };
}
