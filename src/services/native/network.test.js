import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
  NetInfo.addEventListener.mockImplementation((notify) => notify({ isConnected }));
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(isOnline);
});
