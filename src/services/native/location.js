import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { AppError } from '@rebond/functions/domain/AppError';

// Positions serve distances in kilometers, so approximate accuracy is sufficient.
const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 15_000,
  maximumAge: 5 * 60_000,
};

function toAppError({ code, message }) {
  const reason =
    code === PositionError.PERMISSION_DENIED ? 'locationDenied' : 'locationUnavailable';
  return new AppError(reason, `getCurrentPosition failed: code=${code}, message=${message}`);
}

export const location = {
  async requestPermission() {
    const status =
      Platform.OS === 'android'
        ? await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION)
        : await Geolocation.requestAuthorization('whenInUse');
    return status === 'granted';
  },

  getPosition() {
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => reject(toAppError(error)),
        POSITION_OPTIONS,
      );
    });
  },
};
