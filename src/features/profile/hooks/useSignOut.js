import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../../components';
import { useEndSession } from '../../auth/hooks/useEndSession';
import { useRemoveDeviceToken } from '../../notifications/hooks/useDeviceToken';

export function useSignOut() {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { showError } = useToast();
  const removeDeviceToken = useRemoveDeviceToken();
  const endSession = useEndSession();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // Only its signed-in owner can delete a token.
      await removeDeviceToken();
      await endSession();
    },
    onError: showError,
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('profile.settings.signOutTitle'),
      message: t('profile.settings.signOutMessage'),
      confirmLabel: t('profile.settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { confirmSignOut, isSigningOut: isPending };
}
