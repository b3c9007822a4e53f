import { useNavigation } from '@react-navigation/native';
import { areOpponents } from '@rebond/functions/domain/matches/lineup';
import { getAllowedActions } from '@rebond/functions/domain/matches/stateMachine';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useDialog } from '../../../components';
import { useMatchCommand } from './useMatchCommand';

/** Returns `can(action)`, from the state machine, and one function per thing a player can do. */
export function useMatchActions(match) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { confirm } = useDialog();
  const runCommand = useMatchCommand();
  const { id: matchId, submissionVersion } = match;
  const allowedActions = getAllowedActions(match, userId);

  const run = (command, input) =>
    runCommand(command, { matchId, ...input }, t(`matches.toasts.${command}`));

  async function runAfterConfirmation(command) {
    const isConfirmed = await confirm({
      title: t(`matches.dialogs.${command}.title`),
      message: t(`matches.dialogs.${command}.message`),
      confirmLabel: t(`matches.dialogs.${command}.confirm`),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    return isConfirmed && run(command);
  }

  /** For a command after which the player can no longer read the match. */
  async function runAndGoBack(command) {
    if ((await runAfterConfirmation(command)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // An opponent's confirmation validates the match, which the ranking announces itself.
  const confirmResult = () =>
    runCommand(
      'confirmResult',
      { matchId, submissionVersion },
      areOpponents(match, userId, match.submittedBy) ? null : t('matches.toasts.confirmResult'),
    );

  return {
    can: (action) => allowedActions.includes(action),
    acceptInvitation: () => run('acceptInvitation'),
    declineInvitation: () => runAndGoBack('declineInvitation'),
    joinMatch: (slotIndex) => run('joinMatch', { slotIndex }),
    leaveMatch: () => runAndGoBack('leaveMatch'),
    cancelMatch: () => runAfterConfirmation('cancelMatch'),
    deleteMatch: () => runAndGoBack('deleteMatch'),
    requestCancellation: () => runAfterConfirmation('requestCancellation'),
    dismissCancellation: () => run('dismissCancellation'),
    confirmResult,
    disputeResult: (reason) => run('disputeResult', { submissionVersion, reason }),
    openEditor: () => navigation.push('MatchEditor', { matchId }),
    openScoreEntry: () => navigation.push('ScoreEntry', { matchId }),
    openRematch: () => navigation.push('MatchEditor', { rematchOfId: matchId }),
    openComposer: () => navigation.push('PostComposer', { matchId }),
  };
}
