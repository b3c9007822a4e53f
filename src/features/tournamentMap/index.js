import { TournamentMapScreen } from './screens/TournamentMapScreen';

export const tournamentMapFeature = {
  routes: [{ name: 'TournamentMap', component: TournamentMapScreen, path: 'map' }],
};
