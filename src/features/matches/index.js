export const matchesFeature = { routes: [] };
