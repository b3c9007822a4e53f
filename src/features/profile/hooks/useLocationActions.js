import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useLocationSharing } from '../../players/hooks/useLocationSharing';

/** `useLocationSharing` with feedback: a toast, or the way to the phone's settings after a refusal. */
export function useLocationActions() {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const { isSharingLocation, shareLocation, removeLocation } = useLocationSharing();

  async function handleShareError(error) {
    if (error.reason !== 'locationDenied') {
      showError(error);
      return;
    }
    const shouldOpenSettings = await confirm({
      title: t('profile.location.deniedTitle'),
      message: t('profile.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await externalLinks.openSettings().catch(showError);
    }
  }

  return {
    isSharingLocation,
    shareLocation: () =>
      shareLocation().then(() => showToast(t('profile.location.updated')), handleShareError),
    removeLocation: () =>
      removeLocation().then(() => showToast(t('profile.location.removed')), showError),
  };
}
