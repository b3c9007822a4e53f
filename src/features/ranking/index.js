export const rankingFeature = { routes: [] };
