import { ClubEditorScreen } from './screens/ClubEditorScreen';
import { ClubManagersScreen } from './screens/ClubManagersScreen';
import { ClubPhotosScreen } from './screens/ClubPhotosScreen';
import { ClubScreen } from './screens/ClubScreen';
import { ClubsScreen } from './screens/ClubsScreen';
import { OrganizerRequestScreen } from './screens/OrganizerRequestScreen';

export const clubsFeature = {
  routes: [
    { name: 'Clubs', component: ClubsScreen, path: 'clubs' },
    { name: 'Club', component: ClubScreen, path: 'clubs/:clubId' },
    { name: 'ClubPhotos', component: ClubPhotosScreen, options: { animation: 'fade' } },
    { name: 'ClubEditor', component: ClubEditorScreen, path: 'club-editor' },
    { name: 'ClubManagers', component: ClubManagersScreen, path: 'clubs/:clubId/managers' },
    { name: 'OrganizerRequest', component: OrganizerRequestScreen, path: 'organizer' },
  ],
};
