export const tournamentMapFeature = { routes: [] };
