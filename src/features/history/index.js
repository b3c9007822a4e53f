export const historyFeature = { routes: [] };
