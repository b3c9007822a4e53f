import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { useLiveScore } from '../hooks/useLiveScore';
import { useStageLayout } from '../hooks/useStageLayout';
import { StageMessage } from './StageMessage';

const PointsTile = memo(function PointsTileContent({ points, teamName, isCompact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.tile, isCompact && styles.compactTile]}>
      <Text
        variant="display"
        align="center"
        allowFontScaling={false}
        style={!isCompact && styles.points}
      >
        {points === 'AD' ? t('live.score.advantage') : points}
      </Text>
      <Text variant="label" color="onMediaSecondary" align="center" numberOfLines={1}>
        {teamName}
      </Text>
    </View>
  );
});

/** Takes the place of the video. Screen readers skip its points, which the ribbon also has. */
export function LargeScore({ teamNames }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useStageLayout();
  const score = useLiveScore();

  if (score.winner) {
    const message = t('live.summary.won.message', { team: teamNames[score.winner] });
    return <StageMessage icon="trophy" title={t('live.summary.won.title')} message={message} />;
  }
  return (
    <Column aria-hidden gap={spacing.md} style={styles.board}>
      {!isCompact && (
        <Badge
          tone="onMedia"
          label={t('live.score.setNumber', { number: score.currentSet })}
          style={styles.setNumber}
        />
      )}
      <Row gap={spacing.md}>
        <PointsTile points={score.points.a} teamName={teamNames.A} isCompact={isCompact} />
        <PointsTile points={score.points.b} teamName={teamNames.B} isCompact={isCompact} />
      </Row>
    </Column>
  );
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
