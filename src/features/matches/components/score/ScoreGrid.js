import { MAX_SET_COUNT } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarPair, Card, Column, Row, Text, Touchable } from '../../../../components';
import { createStyles, radii, spacing } from '../../../../theme';
import { getAvatarProps } from '../../../players/components/PlayerAvatar';
import { usePlayerName } from '../../../players/hooks/usePlayerName';
import { useTeamName } from '../../hooks/useTeamName';
import { canSelectCell, getCellIndex } from '../../scoreDraft';

const SET_INDEXES = Array.from({ length: MAX_SET_COUNT }, (_set, index) => index);
const CELL_WIDTH = 50;

function Cell({ label, gameCount, isActive, isInvalid, isCompact, onPress, disabled }) {
  const styles = useStyles();
  const isFilled = gameCount !== undefined;
  return (
    <Touchable
      role="radio"
      label={isFilled ? `${label}, ${gameCount}` : label}
      aria-checked={isActive}
      disabled={disabled}
      disabledStyle={null}
      onPress={onPress}
      style={[
        styles.cell,
        !isCompact && styles.tallCell,
        isFilled && styles.filledCell,
        isActive && styles.activeCell,
        isInvalid && styles.invalidCell,
      ]}
    >
      <Text variant="largeTitle">{gameCount}</Text>
    </Touchable>
  );
}

function TeamRow({ team, players, draft, invalidSetIndex, isCompact, onSelectCell }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPlayerName = usePlayerName();
  const name = useTeamName()(players);

  return (
    <Row>
      {!isCompact && <AvatarPair avatars={players.map(getAvatarProps)} size={36} />}
      <Column gap={0} style={styles.names}>
        {players.map((player) => (
          <Text key={player.id} variant="label" numberOfLines={1}>
            {getPlayerName(player, 'first')}
          </Text>
        ))}
      </Column>
      {SET_INDEXES.map((setIndex) => {
        const cellIndex = getCellIndex(setIndex, team);
        return (
          <Cell
            key={setIndex}
            label={t('matches.score.gamesFor', { name, number: setIndex + 1 })}
            gameCount={draft.games[cellIndex]}
            isActive={cellIndex === draft.activeIndex}
            isInvalid={setIndex === invalidSetIndex}
            isCompact={isCompact}
            disabled={!canSelectCell(draft, cellIndex)}
            onPress={() => onSelectCell(cellIndex)}
          />
        );
      })}
    </Row>
  );
}

export function ScoreGrid({ playersByTeam, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="radiogroup"
      aria-label={t('matches.score.grid')}
      style={[styles.card, rowProps.isCompact && styles.compactCard]}
    >
      <Row aria-hidden>
        <View style={styles.names} />
        {SET_INDEXES.map((setIndex) => (
          <Text
            key={setIndex}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.setLabel}
          >
            {t('matches.score.set', { number: setIndex + 1 })}
          </Text>
        ))}
      </Row>
      {Object.entries(playersByTeam).map(([team, players]) => (
        <TeamRow key={team} team={team} players={players} {...rowProps} />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  compactCard: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  names: { flex: 1 },
  setLabel: { width: CELL_WIDTH },
  cell: {
    width: CELL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  tallCell: { minHeight: 56 },
  filledCell: { borderStyle: 'solid', backgroundColor: colors.inset },
  activeCell: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  invalidCell: { borderWidth: 2, borderColor: colors.error },
}));
