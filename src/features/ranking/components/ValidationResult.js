import { formatSets } from '@rebond/functions/domain/matches/sets';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Column, IconCircle, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { describeChange, describeFloor } from '../describeChange';
import { useCountUp } from '../hooks/useCountUp';
import { getDeltaStyle } from './deltaStyles';

function ChangeRow({ change, isOwn, ratio }) {
  const { t } = useTranslation();
  const { formatDelta, formatNumber } = useFormat();
  const player = usePlayer(change.userId);
  const playerName = usePlayerName()(player, 'short');
  const name = isOwn ? t('common.you') : playerName;
  const { delta, pointsAfter } = change;
  const shownDelta = Math.round(delta * ratio);
  const totalText = t('ranking.points', { points: formatNumber(pointsAfter) });

  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}, ${formatDelta(delta)}, ${totalText}`}
      gap={10}
    >
      <PlayerAvatar player={player} size={36} ring={isOwn ? 'accent' : undefined} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Badge label={formatDelta(shownDelta)} tone={getDeltaStyle(delta).tone} />
      <Text variant="bodyStrong" align="right" style={styles.points}>
        {formatNumber(pointsAfter - delta + shownDelta)}
      </Text>
    </Row>
  );
}

/** Counts the points of each of `changes` from their old to their new value, once. */
export function ValidationResult({ ownChange, changes }) {
  const { t } = useTranslation();
  const { formatDelta } = useFormat();
  const { haptics } = useServices();
  const ratio = useCountUp();
  const { userId, partnerId, opponentIds, isWin, delta, sets } = ownChange;
  const orderedChanges = [userId, partnerId, ...opponentIds].flatMap((id) =>
    changes.filter((change) => change.userId === id),
  );

  useEffect(() => {
    haptics.play(isWin ? 'success' : 'impact');
  }, [haptics, isWin]);

  return (
    <>
      <Column align="center" gap={spacing.xs}>
        <View style={{ transform: [{ scale: 0.6 + 0.4 * ratio }] }}>
          <IconCircle
            icon={isWin ? 'trophy' : 'tennis'}
            tone={isWin ? 'solid' : 'neutral'}
            size={64}
          />
        </View>
        <Text variant="display" color={getDeltaStyle(delta).color}>
          {t('ranking.points', { points: formatDelta(Math.round(delta * ratio)) })}
        </Text>
        <Text variant="bodyStrong" align="center">
          {t(isWin ? 'ranking.win' : 'ranking.loss')} · {formatSets(sets, 'A')}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {describeFloor(t, ownChange) ?? describeChange(t, ownChange)}
        </Text>
      </Column>
      <Card style={styles.card}>
        {orderedChanges.map((change) => (
          <ChangeRow key={change.id} change={change} isOwn={change === ownChange} ratio={ratio} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  name: { flex: 1 },
  points: { flexShrink: 0, minWidth: 48 },
});
