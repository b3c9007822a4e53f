import * as Haptics from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays %s through %s', (kind, functionName, expectedArguments) => {
  haptics.play(kind);
  expect(Haptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});
