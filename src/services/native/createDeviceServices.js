import AsyncStorage from '@react-native-async-storage/async-storage';
import { calendar } from './calendar';
import { camera } from './camera';
import { externalLinks } from './externalLinks';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { mediaFiles } from './mediaFiles';
import { createNetwork } from './network';
import { shareSheet } from './shareSheet';
import { createSplashScreen } from './splashScreen';
import { DateTimePicker } from './views/DateTimePicker';
import { MapView } from './views/MapView';
import { Skeleton } from './views/Skeleton';
import { VideoPlayer } from './views/VideoPlayer';

/**
 * The services that need no account or key. Call once, at the top level of an entry point: it holds
 * the splash screen and registers the background notification handler.
 */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    network: createNetwork(),
    location,
    camera,
    mediaFiles,
    localNotifications: createLocalNotifications(AsyncStorage),
    shareSheet,
    calendar,
    externalLinks,
    haptics,
    keepAwake,
    splashScreen: createSplashScreen(),
    views: { MapView, DateTimePicker, Skeleton, VideoPlayer },
  };
}
