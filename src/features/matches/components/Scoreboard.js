import { getSetWinner } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AvatarPair, Column, Divider, Icon, Row, Text } from '../../../components';
import { fontFamilies, spacing } from '../../../theme';
import { getAvatarProps } from '../../players/components/PlayerAvatar';
import { usePlayers } from '../../players/hooks/usePlayers';
import { useTeamName } from '../hooks/useTeamName';

const MIN_WIDTH_FOR_LARGE_SIZE = 360;
const SIZES = {
  small: {
    avatarSize: 28,
    nameVariants: { strong: 'label', dimmed: 'bodySmall' },
    gamesVariant: 'subheading',
    gamesWidth: 18,
  },
  medium: {
    avatarSize: 28,
    nameVariants: { strong: 'label', dimmed: 'bodySmall' },
    gamesVariant: 'title',
    gamesWidth: 18,
  },
  large: {
    avatarSize: 36,
    nameVariants: { strong: 'bodyStrong', dimmed: 'body' },
    gamesVariant: 'largeTitle',
    gamesWidth: 28,
  },
};

function TeamRow({ team, userIds, sets, winner, size }) {
  const { t } = useTranslation();
  const players = usePlayers(userIds);
  const teamName = useTeamName()(players);
  const { avatarSize, nameVariants, gamesVariant, gamesWidth } = SIZES[size];
  const isDimmed = winner ? winner !== team : !userIds.some(Boolean);
  const games = sets.map(({ a, b }) => (team === 'A' ? a : b));
  const label = [teamName, winner === team && t('matches.winners'), ...games.map(String)];

  return (
    <Row accessible role="group" aria-label={label.filter(Boolean).join(', ')}>
      <AvatarPair avatars={players.map(getAvatarProps)} size={avatarSize} />
      <Row gap={spacing.xs} style={styles.name}>
        <Text
          variant={isDimmed ? nameVariants.dimmed : nameVariants.strong}
          color={isDimmed ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {teamName}
        </Text>
        {winner === team && <Icon name="trophy" size={16} color="accentText" />}
      </Row>
      {sets.map((set, index) => {
        const isSetWon = getSetWinner(set) === team;
        return (
          <Text
            key={index}
            variant={gamesVariant}
            color={isSetWon ? 'text' : 'textSecondary'}
            align="center"
            style={[isSetWon ? styles.wonGames : styles.lostGames, { minWidth: gamesWidth }]}
          >
            {games[index]}
          </Text>
        );
      })}
    </Row>
  );
}

/** The two team rows of a match. `teamA` and `teamB` are slots, and `size` is 'small' or 'large'. */
export function Scoreboard({ teamA, teamB, sets = [], winner, size = 'small' }) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_SIZE;
  const rowProps = { sets, winner, size: size === 'large' && isNarrow ? 'medium' : size };
  return (
    <Column gap={size === 'large' ? spacing.md : spacing.sm}>
      <TeamRow team="A" userIds={teamA} {...rowProps} />
      {size === 'large' && <Divider />}
      <TeamRow team="B" userIds={teamB} {...rowProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  wonGames: { flexShrink: 0, fontFamily: fontFamilies.bold },
  lostGames: { flexShrink: 0, fontFamily: fontFamilies.regular },
});
