export const tournamentEditor = {};
