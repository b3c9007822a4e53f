import { getSetWinner } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

function TeamRow({ team, teamName, score }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setScores, games, points, servingTeam, winner } = score;
  const side = team.toLowerCase();
  const pointLabel = points[side] === 'AD' ? t('live.score.advantage') : points[side];
  const labelParts = [
    teamName,
    servingTeam === team && t('live.score.serving'),
    winner === team && t('matches.winners'),
    setScores.length > 0 &&
      t('live.score.sets', { sets: setScores.map((set) => set[side]).join(' ') }),
    !winner && t('live.score.current', { games: games[side], points: pointLabel }),
  ];

  return (
    <Row accessible role="group" aria-label={labelParts.filter(Boolean).join(', ')}>
      <View style={styles.marker}>
        {servingTeam === team && <Icon name="tennis-ball" size={16} color="accent" />}
        {winner === team && <Icon name="trophy" size={16} color="accent" />}
      </View>
      <Text variant="bodyStrong" color="onMedia" numberOfLines={1} style={styles.name}>
        {teamName}
      </Text>
      {setScores.map((set, index) => (
        <Text
          key={index}
          variant={getSetWinner(set) === team ? 'bodyStrong' : 'body'}
          color={winner && getSetWinner(set) === team ? 'onMedia' : 'onMediaSecondary'}
          align="center"
          style={styles.games}
        >
          {set[side]}
        </Text>
      ))}
      {!winner && (
        <>
          <Text variant="heading" color="onMedia" align="center" style={styles.games}>
            {games[side]}
          </Text>
          <View style={styles.points}>
            <Text variant="heading" color="onAccent" align="center">
              {pointLabel}
            </Text>
          </View>
        </>
      )}
    </Row>
  );
}

/** The two team rows of a live score. It stays dark in both themes. */
export function ScoreRibbon({ score, teamNames }) {
  const styles = useStyles();
  return (
    <View style={styles.ribbon}>
      <View style={styles.stripe} />
      <View style={styles.rows}>
        <TeamRow team="A" teamName={teamNames.A} score={score} />
        <TeamRow team="B" teamName={teamNames.B} score={score} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ribbon: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.mediaOverlay },
  stripe: { height: 3, backgroundColor: colors.accent },
  // Two translucent layers keep the numerals readable over a bright court.
  rows: {
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.mediaOverlay,
  },
  marker: { width: 16 },
  name: { flex: 1 },
  games: { flexShrink: 0, minWidth: 18 },
  points: {
    minWidth: 42,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xs,
    backgroundColor: colors.accent,
  },
}));
