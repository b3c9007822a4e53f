export const tournamentEditorFeature = { routes: [] };
