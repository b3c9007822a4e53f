export const liveFeature = { routes: [] };
