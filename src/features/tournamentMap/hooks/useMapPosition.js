import { hasLocation } from '@rebond/functions/domain/geo';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

const POSITION_KEY = ['mapPosition'];

/**
 * The phone's `position`, which the map neither stores nor sends. It is null without the permission,
 * and the profile's rounded one while the phone has no fix. Only `locate` asks for the permission;
 * it resolves with the new position, or null after telling the player why there is none.
 */
export function useMapPosition() {
  const { t } = useTranslation();
  const { location, externalLinks } = useServices();
  const { confirm } = useDialog();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const player = useCurrentPlayer();
  const profilePosition = hasLocation(player) ? { lat: player.lat, lng: player.lng } : null;

  const { data: position } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () =>
      location
        .getPosition()
        .catch((error) => (error.reason === 'locationDenied' ? null : profilePosition)),
    placeholderData: profilePosition,
    networkMode: 'always',
    // A known position stays put while the map is open; a missing one is read again after the settings.
    staleTime: (query) => (query.state.data ? Infinity : 0),
    gcTime: 0,
    meta: { isTransient: true },
  });

  async function offerSettings() {
    const shouldOpenSettings = await confirm({
      title: t('tournamentMap.locationRefused.title'),
      message: t('tournamentMap.locationRefused.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await externalLinks.openSettings();
    }
  }

  async function locate() {
    try {
      if (await location.requestPermission()) {
        return queryClient.setQueryData(POSITION_KEY, await location.getPosition());
      }
      await offerSettings();
    } catch (error) {
      showError(error);
    }
    return null;
  }

  return { position, locate };
}
