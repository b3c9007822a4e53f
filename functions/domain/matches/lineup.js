// A match has four slots: 0 and 1 are team A, 2 and 3 are team B. An empty slot holds ''.

export const SLOT_INDEXES = [0, 1, 2, 3];
/** Holds the slot of a deleted account in a cancelled match. No `users` document has this id. */
export const DELETED_PLAYER_ID = 'deleted-player';

export function getSlots({ teamA, teamB }) {
  return [...teamA, ...teamB];
}

export function splitIntoTeams(slots) {
  return { teamA: slots.slice(0, 2), teamB: slots.slice(2) };
}

export function getSlotTeam(slotIndex) {
  return slotIndex < 2 ? 'A' : 'B';
}

/** Returns 'A', 'B', or null when `userId` holds no slot. */
export function getTeam({ teamA, teamB }, userId) {
  if (teamA.includes(userId)) {
    return 'A';
  }
  return teamB.includes(userId) ? 'B' : null;
}

export function areOpponents(match, userId, otherUserId) {
  const teams = [getTeam(match, userId), getTeam(match, otherUserId)];
  return teams.includes('A') && teams.includes('B');
}

/** Returns 'pending', 'accepted', 'declined' or null. The creator needs no invitation. */
export function getInviteStatus(match, userId) {
  if (userId === match.creatorId) {
    return 'accepted';
  }
  return match.invites.find((invite) => invite.userId === userId)?.status ?? null;
}

export function getOtherPlayerIds(match, userId) {
  return match.playerIds.filter((playerId) => playerId !== userId);
}

/** Returns the slots of the same two teams with `userId` first. */
export function getSlotsLedBy(match, userId) {
  const { teamA, teamB } = match;
  const [ownTeam, otherTeam] = teamA.includes(userId) ? [teamA, teamB] : [teamB, teamA];
  return [userId, ownTeam.find((playerId) => playerId !== userId), ...otherTeam];
}
