export const safetyFeature = { routes: [] };
