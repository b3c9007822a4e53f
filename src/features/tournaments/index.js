import { TournamentsScreen } from './screens/TournamentsScreen';

export const tournamentsFeature = {
  routes: [{ name: 'Tournaments', component: TournamentsScreen, path: 'tournaments' }],
};
