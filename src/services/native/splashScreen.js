import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Call before the first render: the splash screen then stays until `hide` is called. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}
