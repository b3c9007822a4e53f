import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Icon, Text, Touchable } from '../../../../components';
import { courtPalettes, createStyles, radii, spacing } from '../../../../theme';
import { PlayerAvatar } from '../../../players/components/PlayerAvatar';
import { usePlayerName } from '../../../players/hooks/usePlayerName';

const AVATAR_SIZE = 52;
const { turfFar, line } = courtPalettes.day;
// Seen from above, with the net in the middle: service lines and center line.
const LINES_PATH = 'M22 6V114 M178 6V114 M22 60H178';

function CourtDrawing() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 200 120" preserveAspectRatio="none">
        <Rect x={6} y={6} width={188} height={108} rx={3} fill="none" stroke={line} opacity={0.5} />
        <Path d={LINES_PATH} stroke={line} opacity={0.5} />
        <Line x1={100} y1={0} x2={100} y2={120} stroke={line} strokeWidth={2} strokeDasharray="2" />
      </Svg>
    </View>
  );
}

function Slot({ slotIndex, player, isOpen, isOwn, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPlayerName = usePlayerName();
  const emptyText = t(isOpen ? 'matches.slots.open' : 'matches.editor.addPlayer');
  const content = (
    <>
      {player ? (
        <PlayerAvatar player={player} size={AVATAR_SIZE} ring={isOwn ? 'accent' : undefined} />
      ) : (
        <View style={[styles.emptyCircle, isOpen && styles.openCircle]}>
          <Icon name={isOpen ? 'account-search' : 'plus'} color={isOpen ? 'onAccent' : 'onMedia'} />
        </View>
      )}
      <Text variant="label" color="onMedia" numberOfLines={1}>
        {player ? getPlayerName(player, 'short') : emptyText}
      </Text>
    </>
  );

  if (isOwn) {
    return <View style={styles.slot}>{content}</View>;
  }
  const slotName = t('matches.editor.slot', { number: slotIndex + 1 });
  return (
    <Touchable
      label={`${slotName}, ${player ? getPlayerName(player) : emptyText}`}
      onPress={onPress}
      style={styles.slot}
    >
      {content}
    </Touchable>
  );
}

/** The four slots on a court, with team A on the left of the net. */
export function CourtLineup({ players, openSlotIndexes, ownSlotIndex, onSelectSlot }) {
  const styles = useStyles();
  const slots = players.map((player, slotIndex) => (
    <Slot
      key={slotIndex}
      slotIndex={slotIndex}
      player={player}
      isOpen={openSlotIndexes.includes(slotIndex)}
      isOwn={slotIndex === ownSlotIndex}
      onPress={() => onSelectSlot(slotIndex)}
    />
  ));

  return (
    <View style={styles.court}>
      <CourtDrawing />
      <View style={styles.half}>{slots.slice(0, 2)}</View>
      <View style={styles.half}>{slots.slice(2)}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  court: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingHorizontal: '10%',
    borderRadius: radii.lg,
    backgroundColor: turfFar,
    overflow: 'hidden',
  },
  half: { flex: 1 },
  slot: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  emptyCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onMedia,
  },
  openCircle: { borderWidth: 0, backgroundColor: colors.accent },
}));
