import { createIsolatedContext, readDocument } from './emulator.js';
import { createMatch } from './matches.js';
import { createPlayers } from './players.js';
import { runCommandAs } from './runCommandAs.js';

export const getIds = (...players) => new Set(players.map((player) => player.id));

/**
 * Creates four players and a match between them in a database of their own.
 * `call(player, command, input, delayMs)` runs a command on that match, `delayMs` after its creation.
 */
export async function createMatchScenario(state, { playerCount = 4, ...fields } = {}) {
  const context = createIsolatedContext();
  const [stranger, ...players] = await createPlayers(5, {}, context);
  const [creator, partner, opponent, otherOpponent] = players;
  const match = await createMatch(
    { players: players.slice(0, playerCount), state, ...fields },
    context,
  );
  const getContextAfter = (delayMs) => ({ ...context, currentTime: context.currentTime + delayMs });

  async function getNotifiedIds(type) {
    const { docs } = await context.db.collection('notifications').where('type', '==', type).get();
    return new Set(docs.map((snapshot) => snapshot.get('userId')));
  }

  return {
    context,
    match,
    players,
    creator,
    partner,
    opponent,
    otherOpponent,
    stranger,
    getContextAfter,
    getNotifiedIds,
    call: (player, command, input, delayMs = 0) =>
      runCommandAs(getContextAfter(delayMs), player, 'matches', command, {
        matchId: match.id,
        ...input,
      }),
    readMatch: () => readDocument(`matches/${match.id}`, context),
    readPoints: () =>
      Promise.all(
        players.map(async ({ id }) => (await readDocument(`users/${id}`, context)).points),
      ),
  };
}
