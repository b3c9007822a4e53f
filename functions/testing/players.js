import { createUserDocument, EMPTY_RELATIONS } from '../domain/profile.js';
import { encodeTimes } from '../domain/timeFields.js';
import { createId, sharedContext } from './emulator.js';

export const TEST_PROFILE = {
  displayName: 'Test Player',
  level: 4,
  side: 'both',
  region: 'Bretagne',
  homeClubId: null,
};

/** Writes a player who has finished onboarding. `overrides` are `users` fields, plus `position`. */
export async function createPlayer(overrides = {}, { db, currentTime } = sharedContext) {
  const { id = createId('player'), position = null, ...fields } = overrides;
  const profile = { ...TEST_PROFILE, ...fields };
  const user = { ...createUserDocument({ userId: id, profile, position, currentTime }), ...fields };
  await db
    .batch()
    .set(db.doc(`users/${id}`), encodeTimes(user))
    .set(db.doc(`relations/${id}`), EMPTY_RELATIONS)
    .set(db.doc(`settings/${id}`), { language: 'en', mutedCategories: [] })
    .commit();
  return { id, ...user };
}

export function createPlayers(playerCount, overrides = {}, context = sharedContext) {
  return Promise.all(Array.from({ length: playerCount }, () => createPlayer(overrides, context)));
}
