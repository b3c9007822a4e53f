export const URL_PREFIX = 'rebond://';

/** Deep link paths, shared by notifications and the share sheet. */
export const paths = {
  match: (matchId) => `/matches/${matchId}`,
  player: (userId) => `/players/${userId}`,
  club: (clubId) => `/clubs/${clubId}`,
  tournament: (tournamentId) => `/tournaments/${tournamentId}`,
  live: (matchId) => `/live/${matchId}`,
};

export function createDeepLink(path) {
  return `${URL_PREFIX}${path.slice(1)}`;
}
