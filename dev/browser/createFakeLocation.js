import { AppError } from '@rebond/functions/domain/AppError';

export function createFakeLocation(controls) {
  return {
    requestPermission: async () => controls.isPermissionGranted('location'),
    async getPosition() {
      if (!controls.isPermissionGranted('location')) {
        throw new AppError('locationDenied', 'Permission denied: permission=location');
      }
      const { position } = controls.getState();
      if (!position) {
        throw new AppError('locationUnavailable', 'No location fix: position=null');
      }
      return position;
    },
  };
}
