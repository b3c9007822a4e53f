import { TournamentDetailScreen } from './screens/TournamentDetailScreen';

export const tournamentDetailFeature = {
  routes: [
    {
      name: 'TournamentDetail',
      component: TournamentDetailScreen,
      path: 'tournaments/:tournamentId',
    },
  ],
};
