import { EditProfileScreen } from './screens/EditProfileScreen';
import { FollowsScreen } from './screens/FollowsScreen';
import { PartnersScreen } from './screens/PartnersScreen';
import { PlayerScreen } from './screens/PlayerScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const profileFeature = {
  routes: [
    { name: 'Profile', component: ProfileScreen, path: 'profile' },
    { name: 'Player', component: PlayerScreen, path: 'players/:userId' },
    { name: 'Follows', component: FollowsScreen, path: 'players/:userId/follows' },
    { name: 'Partners', component: PartnersScreen, path: 'partners' },
    { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
    { name: 'Settings', component: SettingsScreen, path: 'settings' },
  ],
};
