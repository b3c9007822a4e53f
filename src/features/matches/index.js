import { ScoreSync } from './components/ScoreSync';
import { MatchDetailScreen } from './screens/MatchDetailScreen';
import { MatchEditorScreen } from './screens/MatchEditorScreen';
import { MatchesScreen } from './screens/MatchesScreen';
import { ScoreEntryScreen } from './screens/ScoreEntryScreen';

export const matchesFeature = {
  routes: [
    { name: 'Matches', component: MatchesScreen, path: 'matches' },
    {
      name: 'MatchEditor',
      component: MatchEditorScreen,
      path: 'match-editor',
      options: { animation: 'slide_from_bottom' },
    },
    { name: 'MatchDetail', component: MatchDetailScreen, path: 'matches/:matchId' },
    { name: 'ScoreEntry', component: ScoreEntryScreen, path: 'matches/:matchId/score' },
  ],
  BackgroundTask: ScoreSync,
};
