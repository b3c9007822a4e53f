import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1 },
}));

afterEach(() => jest.restoreAllMocks());

test('requests only the approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  await expect(location.requestPermission()).resolves.toBe(true);
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_COARSE_LOCATION');
});

test.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
])('resolves the iOS status %s as %s', async (status, isGranted) => {
  Geolocation.requestAuthorization.mockResolvedValue(status);
  await expect(location.requestPermission()).resolves.toBe(isGranted);
});

test('resolves the current position', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 45.7, longitude: 4.8 } }),
  );
  await expect(location.getPosition()).resolves.toEqual({ lat: 45.7, lng: 4.8 });
});

test.each([
  [1, 'locationDenied'],
  [3, 'locationUnavailable'],
])('maps error code %i to %s', async (code, reason) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));
  await expect(location.getPosition()).rejects.toMatchObject({ reason });
});
