import { MyTournamentsScreen } from './screens/MyTournamentsScreen';
import { TournamentEditorScreen } from './screens/TournamentEditorScreen';

export const tournamentEditorFeature = {
  routes: [
    {
      name: 'TournamentEditor',
      component: TournamentEditorScreen,
      path: 'tournament-editor',
      options: { animation: 'slide_from_bottom' },
    },
    { name: 'MyTournaments', component: MyTournamentsScreen, path: 'my-tournaments' },
  ],
};
