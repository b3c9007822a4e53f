import { getSetWinner } from '@rebond/functions/domain/score';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { getPointLabel } from '../getPointLabel';

const TeamRow = memo(function TeamRowContent({
  team,
  teamName,
  setScores,
  games,
  points,
  isServing,
  winner,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const side = team.toLowerCase();
  const pointLabel = getPointLabel(t, points);
  const labelParts = [
    teamName,
    isServing && t('live.score.serving'),
    winner === team && t('matches.winners'),
    setScores.length > 0 &&
      t('live.score.sets', { sets: setScores.map((set) => set[side]).join(' ') }),
    !winner && t('live.score.current', { games, points: pointLabel }),
  ];

  return (
    <Row accessible role="group" aria-label={labelParts.filter(Boolean).join(', ')}>
      <View style={styles.marker}>
        {isServing && <Icon name="tennis-ball" size={16} color="accent" />}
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
            {games}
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
});

/** The two team rows of a live score. It stays dark in both themes. */
export function ScoreRibbon({ score, teamNames }) {
  const styles = useStyles();
  return (
    <View style={styles.ribbon}>
      <View style={styles.stripe} />
      <View style={styles.rows}>
        {Object.entries(teamNames).map(([team, teamName]) => (
          <TeamRow
            key={team}
            team={team}
            teamName={teamName}
            setScores={score.setScores}
            games={score.games[team.toLowerCase()]}
            points={score.points[team.toLowerCase()]}
            isServing={score.servingTeam === team}
            winner={score.winner}
          />
        ))}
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
