import { ValidationSheet } from './components/ValidationSheet';
import { HowPointsWorkScreen } from './screens/HowPointsWorkScreen';
import { PointsHistoryScreen } from './screens/PointsHistoryScreen';
import { RankingScreen } from './screens/RankingScreen';

export const rankingFeature = {
  routes: [
    { name: 'Ranking', component: RankingScreen, path: 'ranking' },
    { name: 'PointsHistory', component: PointsHistoryScreen, path: 'ranking/history' },
    { name: 'HowPointsWork', component: HowPointsWorkScreen, path: 'ranking/rules' },
  ],
  Overlay: ValidationSheet,
};
