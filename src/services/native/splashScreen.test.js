import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createSplashScreen } from './splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('holds the splash screen until hide is called', () => {
  const splashScreen = createSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  splashScreen.hide();
  expect(hide).toHaveBeenCalled();
});
