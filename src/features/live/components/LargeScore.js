import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { getPointLabel } from '../getPointLabel';
import { useLiveScore } from '../hooks/useLiveScore';
import { useStageLayout } from '../hooks/useStageLayout';
import { StageMessage } from './StageMessage';

function Points({ team, style }) {
  const { t } = useTranslation();
  const points = useLiveScore().points[team.toLowerCase()];
  return (
    <Text variant="display" align="center" allowFontScaling={false} style={style}>
      {getPointLabel(t, points)}
    </Text>
  );
}

const Scoreboard = memo(function ScoreboardContent({ currentSet, teamNames }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useStageLayout();
  return (
    <Column aria-hidden gap={spacing.md} style={styles.board}>
      {!isCompact && (
        <Badge
          tone="onMedia"
          label={t('live.score.setNumber', { number: currentSet })}
          style={styles.setNumber}
        />
      )}
      <Row gap={spacing.md}>
        {Object.entries(teamNames).map(([team, teamName]) => (
          <View key={team} style={[styles.tile, isCompact && styles.compactTile]}>
            <Points team={team} style={!isCompact && styles.points} />
            <Text variant="label" color="onMediaSecondary" align="center" numberOfLines={1}>
              {teamName}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
});

/** Takes the place of the video. Screen readers skip its points, which the ribbon also has. */
export function LargeScore({ teamNames }) {
  const { t } = useTranslation();
  const { winner, currentSet } = useLiveScore();

  if (winner) {
    const message = t('live.summary.won.message', { team: teamNames[winner] });
    return <StageMessage icon="trophy" title={t('live.summary.won.title')} message={message} />;
  }
  return <Scoreboard currentSet={currentSet} teamNames={teamNames} />;
}

const useStyles = createStyles((colors) => ({
  board: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  setNumber: { alignSelf: 'center' },
  tile: {
    flex: 1,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactTile: { paddingVertical: spacing.xs },
  points: { fontSize: 88, lineHeight: 104 },
}));
