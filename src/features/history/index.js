import { HeadToHeadScreen } from './screens/HeadToHeadScreen';
import { StatisticsScreen } from './screens/StatisticsScreen';

export const historyFeature = {
  routes: [
    { name: 'Statistics', component: StatisticsScreen, path: 'players/:userId/statistics' },
    { name: 'HeadToHead', component: HeadToHeadScreen, path: 'players/:userId/head-to-head' },
  ],
};
