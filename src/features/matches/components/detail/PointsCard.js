import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../../api/AccountProvider';
import { Card, Row, Text } from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { spacing } from '../../../../theme';
import { usePlayers } from '../../../players/hooks/usePlayers';
import { getDeltaStyle } from '../../../ranking/components/deltaStyles';
import { describeChange, describeFloor } from '../../../ranking/describeChange';
import { useTeamName } from '../../hooks/useTeamName';
import { getStakes } from '../../stakes';
import { WinProbability } from '../WinProbability';

function Delta({ delta }) {
  const { formatDelta } = useFormat();
  return (
    <Text variant="heading" color={getDeltaStyle(delta).color} style={styles.delta}>
      {formatDelta(delta)}
    </Text>
  );
}

/** The points at stake, or those that a validated match moved. Empty until the teams are full. */
export function PointsCard({ match }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { formatDelta } = useFormat();
  const getTeamName = useTeamName();
  const playersByTeam = { A: usePlayers(match.teamA), B: usePlayers(match.teamB) };
  const stakes = getStakes(match, playersByTeam, userId);
  if (!stakes) {
    return null;
  }

  const { isPlayer, teams, changes } = stakes;
  const [change, lossChange] = changes;
  const ratings = [change.teamRating, change.opponentRating];
  const explanation = lossChange
    ? t('matches.points.undecided', {
        win: formatDelta(change.delta),
        loss: formatDelta(lossChange.delta),
      })
    : (describeFloor(t, change) ?? describeChange(t, change));
  const names = isPlayer
    ? [t('matches.points.ownTeam'), t('matches.points.opponents')]
    : teams.map((team) => getTeamName(playersByTeam[team]));

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text role="heading" variant="bodyStrong">
          {t(match.state === 'validated' ? 'matches.points.moved' : 'matches.points.atStake')}
        </Text>
        <Row gap={spacing.md}>
          {changes.map(({ delta }, index) => (
            <Delta key={index} delta={delta} />
          ))}
        </Row>
      </Row>
      <WinProbability teams={names.map((name, index) => ({ name, rating: ratings[index] }))} />
      {isPlayer && (
        <Text variant="bodySmall" color="textSecondary">
          {explanation}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, delta: { flexShrink: 0 } });
