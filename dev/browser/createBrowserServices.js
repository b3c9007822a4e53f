import { browserSessionPersistence } from 'firebase/auth';
import { createSharedFakes } from '../fakes/createSharedFakes';
import { createFakeCamera } from './createFakeCamera';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakeLocation } from './createFakeLocation';
import { createFakeMediaFiles } from './createFakeMediaFiles';
import { createRecordingFakes } from './createRecordingFakes';
import { createTabStorage } from './createTabStorage';
import { MapView } from './map/MapView';
import { DateTimePicker } from './views/DateTimePicker';
import { Skeleton } from './views/Skeleton';
import { VideoPlayer } from './views/VideoPlayer';

export function createBrowserServices(controls) {
  const { services, sendTestPush } = createSharedFakes({
    controls,
    authPersistence: browserSessionPersistence,
    storage: sessionStorage,
    VideoPlayer,
  });
  return {
    sendTestPush,
    services: {
      ...services,
      ...createRecordingFakes(controls),
      storage: createTabStorage(),
      location: createFakeLocation(controls),
      camera: createFakeCamera(controls),
      mediaFiles: createFakeMediaFiles(controls),
      localNotifications: createFakeLocalNotifications({ controls, storage: sessionStorage }),
      // The page has no splash screen.
      splashScreen: { hide() {} },
      views: { DateTimePicker, MapView, Skeleton, VideoPlayer },
    },
  };
}
