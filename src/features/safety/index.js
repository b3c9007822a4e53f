import { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';

export const safetyFeature = {
  routes: [{ name: 'BlockedPlayers', component: BlockedPlayersScreen, path: 'blocked' }],
};
