import { AppError } from '@rebond/functions/domain/AppError';
import { createLocationFields, hasLocation } from '@rebond/functions/domain/geo';
import { useAccount } from '../../../api/AccountProvider';
import { useServices } from '../../../services/ServicesProvider';
import { updateUser } from '../api/players';
import { useCurrentPlayer } from './useCurrentPlayer';

/** Stores or removes the player's rounded location. Both functions reject with an `AppError`. */
export function useLocationSharing() {
  const { firebase, userId } = useAccount();
  const { location } = useServices();

  async function shareLocation() {
    if (!(await location.requestPermission())) {
      throw new AppError('locationDenied', 'The location permission was refused');
    }
    await updateUser(firebase, userId, createLocationFields(await location.getPosition()));
  }

  return {
    isSharingLocation: hasLocation(useCurrentPlayer()),
    shareLocation,
    removeLocation: () => updateUser(firebase, userId, createLocationFields(null)),
  };
}
