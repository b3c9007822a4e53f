export const clubsFeature = { routes: [] };
