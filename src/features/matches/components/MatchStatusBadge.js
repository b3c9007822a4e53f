import { getPendingQuestion } from '@rebond/functions/domain/matches/stateMachine';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { Badge } from '../../../components';

const STATE_TONES = {
  ready: 'success',
  in_progress: 'accent',
  pending_validation: 'accent',
  disputed: 'error',
  validated: 'success',
};

/** Shows what the match waits for from this player, or else its state. */
export function MatchStatusBadge({ match }) {
  const { t } = useTranslation();
  const question = getPendingQuestion(match, useAccount().userId);

  if (question) {
    return <Badge tone="solid" label={t(`matches.questions.${question}.badge`)} />;
  }
  if (match.openSlot) {
    const count = match.openSlotIndexes.length;
    return <Badge tone="accent" label={t('matches.slots.openCount', { count })} />;
  }
  return <Badge tone={STATE_TONES[match.state]} label={t(`matches.states.${match.state}`)} />;
}
