import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useDialog, useToast } from '../../../components';
import { useEndSession } from '../../auth/hooks/useEndSession';
import { deleteAccount } from '../api/account';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { firebase, userId } = useAccount();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const endSession = useEndSession();

  // The screen unmounts once the profile is gone, so every step is inside the mutation.
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await deleteAccount(firebase, userId);
      await endSession({ shouldEraseAccountData: true });
      showToast(t('account.delete.done'));
    },
    onError: showError,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.delete.confirmTitle'),
      message: t('account.delete.confirmMessage'),
      confirmLabel: t('account.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { confirmDeletion, isDeleting: isPending };
}
