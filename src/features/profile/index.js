export const profileFeature = { routes: [] };
