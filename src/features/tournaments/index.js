export const tournamentsFeature = { routes: [] };
