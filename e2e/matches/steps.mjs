import { createMatch } from '../../functions/testing/matches.js';
import { createPlayer } from '../../functions/testing/players.js';

const FIRST_NAMES = ['Alice', 'Bruno', 'Chloé', 'David'];

/** Returns four new players. Their last name is unique, so a search finds only them. */
export function createFourPlayers() {
  const lastName = `Z${crypto.randomUUID().slice(0, 7)}`;
  return Promise.all(
    FIRST_NAMES.map((firstName) => createPlayer({ displayName: `${firstName} ${lastName}` })),
  );
}

/** Returns a match in `state` between four new players, and those players. */
export async function createMatchWithPlayers(state, fields) {
  const players = await createFourPlayers();
  const match = await createMatch({ players, state, ...fields });
  return { players, match, path: `/matches/${match.id}` };
}

export async function pressKeys(app, gameCounts) {
  for (const gameCount of gameCounts) {
    await app.press(String(gameCount));
  }
}

export function openSlot(app, slotNumber) {
  return app.press(new RegExp(`^${app.t('matches.editor.slot', { number: slotNumber })},`));
}
