export const accountFeature = { routes: [] };
