import { useNavigation } from '@react-navigation/native';
import { getInviteStatus, getSlots } from '@rebond/functions/domain/matches/lineup';
import { getAutoValidationTime, getVote } from '@rebond/functions/domain/matches/stateMachine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  IconCircle,
  ListRow,
  SectionLabel,
} from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { spacing } from '../../../../theme';
import { useCurrentTime } from '../../../../utils/useCurrentTime';
import { PlayerRow } from '../../../players/components/PlayerRow';
import { usePlayers } from '../../../players/hooks/usePlayers';
import { getDeltaStyle } from '../../../ranking/components/deltaStyles';

const DONE_ICON = { name: 'check-circle', color: 'success' };
const WAITING_ICON = { name: 'clock-outline', color: 'textSecondary' };
const STATUS_ICONS = {
  creator: DONE_ICON,
  accepted: DONE_ICON,
  pending: WAITING_ICON,
  submitted: DONE_ICON,
  confirm: DONE_ICON,
  dispute: { name: 'alert-circle', color: 'error' },
  noVote: WAITING_ICON,
};

/** Returns the answer of `userId` to what the match asks in its state, or null if it asks nothing. */
function getAnswerStatus(match, userId) {
  if (['pending_validation', 'disputed'].includes(match.state)) {
    const defaultStatus = match.state === 'disputed' ? null : 'noVote';
    return userId === match.submittedBy
      ? 'submitted'
      : (getVote(match, userId)?.vote ?? defaultStatus);
  }
  if (['draft', 'invited'].includes(match.state)) {
    return userId === match.creatorId ? 'creator' : getInviteStatus(match, userId);
  }
  return null;
}

function ParticipantRow({ match, player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDelta, formatNumber } = useFormat();
  const status = getAnswerStatus(match, player.id);
  const change = match.pointsResult?.changes.find(({ userId }) => userId === player.id);
  const onPress = player.displayName && (() => navigation.push('Player', { userId: player.id }));

  if (change) {
    return (
      <PlayerRow
        player={player}
        subtitle={t('matches.points.after', { points: formatNumber(change.pointsAfter) })}
        trailing={
          <Badge tone={getDeltaStyle(change.delta).tone} label={formatDelta(change.delta)} />
        }
        onPress={onPress}
      />
    );
  }
  return (
    <PlayerRow
      player={player}
      subtitle={status && t(`matches.participants.${status}`)}
      trailing={status && <Icon {...STATUS_ICONS[status]} />}
      onPress={onPress}
    />
  );
}

function EmptySlotRow({ match, slotIndex, actions }) {
  const { t } = useTranslation();
  const isOpen = match.openSlotIndexes.includes(slotIndex);

  function renderButton() {
    if (isOpen && actions.can('join')) {
      const onPress = () => actions.joinMatch(slotIndex);
      return (
        <Button
          size="small"
          variant="secondary"
          label={t('matches.actions.joinSlot')}
          onPress={onPress}
        />
      );
    }
    if (actions.can('edit')) {
      const label = t('matches.actions.invite');
      return <Button size="small" variant="secondary" label={label} onPress={actions.openEditor} />;
    }
    return null;
  }

  return (
    <ListRow
      leading={
        <IconCircle
          icon={isOpen ? 'account-search' : 'account-plus'}
          tone={isOpen ? 'accent' : 'neutral'}
          size={44}
        />
      }
      title={t(isOpen ? 'matches.slots.open' : 'matches.slots.empty')}
      trailing={renderButton()}
    />
  );
}

function ListLabel({ match }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const currentTime = useCurrentTime();

  if (match.state === 'pending_validation') {
    const time = getAutoValidationTime(match);
    const trailing =
      time > currentTime
        ? t('matches.participants.automatic', { delay: formatRelativeTime(time, currentTime) })
        : t('matches.participants.automaticSoon');
    return <SectionLabel title={t('matches.participants.validation')} trailing={trailing} />;
  }
  const count = match.playerIds.filter((id) => getInviteStatus(match, id) === 'accepted').length;
  return (
    <SectionLabel
      title={t('matches.participants.title')}
      trailing={match.state === 'invited' && t('matches.participants.confirmedCount', { count })}
    />
  );
}

/** The four slots, each with its player's answer or points. */
export function ParticipantList({ match, actions }) {
  const rows = usePlayers(getSlots(match)).map((player, slotIndex) =>
    player ? (
      <ParticipantRow key={slotIndex} match={match} player={player} />
    ) : (
      <EmptySlotRow key={slotIndex} match={match} slotIndex={slotIndex} actions={actions} />
    ),
  );

  return (
    <Column>
      <ListLabel match={match} />
      <Card style={styles.card}>
        {rows.slice(0, 2)}
        <Divider style={styles.divider} />
        {rows.slice(2)}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  divider: { marginVertical: spacing.xs },
});
