import { useRoute } from '@react-navigation/native';
import { getSlotsLedBy, getTeam } from '@rebond/functions/domain/matches/lineup';
import { isActionAllowed } from '@rebond/functions/domain/matches/stateMachine';
import { isValidId } from '@rebond/functions/domain/schemas';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { usePlayers } from '../../players/hooks/usePlayers';
import { useRelations } from '../../players/hooks/useRelations';
import { MatchForm } from '../components/editor/MatchForm';
import { MatchFallbackScreen } from '../components/MatchFallbackScreen';
import { getEditedMatchValues, getNewMatchValues } from '../editorValues';
import { useMatchQuery } from '../hooks/useMatchQuery';

/** Starts from `slots`, without the players who are known to be unavailable. */
function NewMatchForm({ title, slots, previousMatch, isPlayed }) {
  const currentTime = useCurrentTime();
  const { hiddenUserIds } = useRelations();
  const isAvailable = (player) =>
    player && !player.isDeleted && !player.suspendedAt && !hiddenUserIds.includes(player.id);
  const availableSlots = usePlayers(slots).map((player) => (isAvailable(player) ? player.id : ''));
  const defaultValues = getNewMatchValues({
    slots: availableSlots,
    previousMatch,
    isPlayed,
    currentTime,
  });
  return <MatchForm title={title} defaultValues={defaultValues} />;
}

function ExistingMatchForm({ matchId }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const query = useMatchQuery(matchId);
  const { data: match } = query;
  const title = t('matches.actions.edit');

  if (!match || !isActionAllowed(match, userId, 'edit')) {
    const refusal = { title: t('matches.editor.locked'), message: t('matches.editor.lockedHint') };
    return <MatchFallbackScreen query={query} title={title} refusal={refusal} />;
  }
  return (
    <MatchForm title={title} defaultValues={getEditedMatchValues(match)} editedMatch={match} />
  );
}

function RematchForm({ matchId }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const query = useMatchQuery(matchId);
  const { data: match } = query;
  const title = t(
    match?.state === 'validated' ? 'matches.actions.rematch' : 'matches.editor.title',
  );

  if (!match || !getTeam(match, userId)) {
    return <MatchFallbackScreen query={query} title={title} />;
  }
  return <NewMatchForm title={title} slots={getSlotsLedBy(match, userId)} previousMatch={match} />;
}

export function MatchEditorScreen() {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { matchId, rematchOfId, inviteeId, isOpponent, isPlayed } = useRoute().params ?? {};

  if (matchId) {
    return <ExistingMatchForm matchId={matchId} />;
  }
  if (rematchOfId) {
    return <RematchForm matchId={rematchOfId} />;
  }
  const hasInvitee = inviteeId !== userId && isValidId(inviteeId);
  const invitedId = hasInvitee ? inviteeId : '';
  const slots = isOpponent ? [userId, '', invitedId, ''] : [userId, invitedId, '', ''];
  return <NewMatchForm title={t('matches.editor.title')} slots={slots} isPlayed={isPlayed} />;
}
