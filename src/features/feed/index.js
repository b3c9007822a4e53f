export const feedFeature = { routes: [] };
