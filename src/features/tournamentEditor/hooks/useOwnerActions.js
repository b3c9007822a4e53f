import { useNavigation } from '@react-navigation/native';
import { isSchedulable } from '@rebond/functions/domain/schedule/entries';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useDialog, useToast } from '../../../components';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { cancelTournament } from '../api/publishing';
import { useIsTournamentOwner } from './useIsTournamentOwner';
import { useTournamentMutation } from './useTournamentMutation';

/** The `ActionSheet` actions of the tournament's owner. Empty for anyone else. */
export function useOwnerActions(tournament) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useAccount();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const isOwner = useIsTournamentOwner(tournament);
  const isOpen = isSchedulable(tournament, useCurrentTime());
  const { mutateAsync } = useTournamentMutation((id) => cancelTournament(firebase, id));

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('tournamentEditor.cancel.title'),
      message: t('tournamentEditor.cancel.message'),
      confirmLabel: t('tournamentEditor.cancel.action'),
      cancelLabel: t('tournamentEditor.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutateAsync(tournament.id).then(
        () => showToast(t('tournamentEditor.cancel.done')),
        showError,
      );
    }
  }

  if (!isOwner) {
    return [];
  }
  const editAction = {
    label: t('common.edit'),
    icon: 'pencil',
    onPress: () => navigation.push('TournamentEditor', { tournamentId: tournament.id }),
  };
  const duplicateAction = {
    label: t('tournamentEditor.duplicate'),
    icon: 'content-copy',
    onPress: () => navigation.push('TournamentEditor', { duplicateOfId: tournament.id }),
  };
  const cancelAction = {
    label: t('tournamentEditor.cancel.action'),
    icon: 'cancel',
    isDestructive: true,
    onPress: confirmCancellation,
  };
  return isOpen ? [editAction, duplicateAction, cancelAction] : [duplicateAction];
}
