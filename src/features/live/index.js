import { BroadcastSync } from './components/BroadcastSync';
import { LiveBroadcasterScreen } from './screens/LiveBroadcasterScreen';
import { LiveViewerScreen } from './screens/LiveViewerScreen';

const STAGE_OPTIONS = { orientation: 'all', animation: 'slide_from_bottom' };

export const liveFeature = {
  routes: [
    {
      name: 'LiveViewer',
      component: LiveViewerScreen,
      path: 'live/:matchId',
      options: STAGE_OPTIONS,
    },
    {
      name: 'LiveBroadcaster',
      component: LiveBroadcasterScreen,
      path: 'live/:matchId/broadcast',
      // A swipe that starts on a point key must not close the broadcast.
      options: { ...STAGE_OPTIONS, gestureEnabled: false },
    },
  ],
  BackgroundTask: BroadcastSync,
};
