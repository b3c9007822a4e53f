export const tournamentDetailFeature = { routes: [] };
