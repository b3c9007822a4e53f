import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));

const requestIdToken = () => createGoogleSignIn({ webClientId: 'web' }).requestIdToken();

beforeEach(() => {
  jest.resetAllMocks();
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
});

test('resolves the ID token of the chosen account', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  await expect(requestIdToken()).resolves.toBe('token');
});

test('resolves null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  await expect(requestIdToken()).resolves.toBeNull();
});

test('rejects without opening the account picker when offline', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: false });
  await expect(requestIdToken()).rejects.toMatchObject({ reason: 'offline' });
  expect(GoogleSignin.signIn).not.toHaveBeenCalled();
});

test('reports a network that was lost during sign-in', async () => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: true });
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });
  GoogleSignin.signIn.mockRejectedValue({ code: '-1' });
  await expect(requestIdToken()).rejects.toMatchObject({ reason: 'offline' });
});

test.each([
  ['PLAY_SERVICES_NOT_AVAILABLE', 'playServicesUnavailable'],
  ['7', 'offline'],
  ['10', 'signInFailed'],
])('maps error code %s to %s', async (code, reason) => {
  GoogleSignin.signIn.mockRejectedValue({ code });
  await expect(requestIdToken()).rejects.toMatchObject({ reason });
});

test('does not mistake a missing ID token for a cancellation', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
  await expect(requestIdToken()).rejects.toMatchObject({ reason: 'signInFailed' });
});
