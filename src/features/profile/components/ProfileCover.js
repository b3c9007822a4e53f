import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, CourtIllustration, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radii, spacing, ThemeProvider, useTheme } from '../../../theme';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { PlayerBadges } from './PlayerBadges';

const BACKDROP_HEIGHT = 164;
const MIN_WIDE_WINDOW_WIDTH = 360;

function HomeClubLink({ clubId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: club } = useClubQuery(clubId);
  if (!club || club.isArchived) {
    return null;
  }
  return (
    <Touchable
      label={club.name}
      style={styles.clubLink}
      onPress={() => navigation.push('Club', { clubId })}
    >
      <Row gap={spacing.xs} style={styles.clubPill}>
        <Icon name="shield-home" size={16} color="accent" />
        <Text variant="captionStrong" color="onMedia" numberOfLines={1}>
          {club.name}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ProfileCover({ player }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={styles.cover}>
      <View style={styles.backdrop}>
        <CourtIllustration style={styles.court} />
        <LinearGradient
          colors={[colors.transparent, colors.mediaBackground]}
          locations={[0.6, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <HomeClubLink clubId={player.homeClubId} />
      <Row gap={spacing.md} align="flex-start">
        <PlayerAvatar player={player} size={isWide ? 84 : 64} ring="accent" />
        <Column gap={2} style={styles.identity}>
          <Text role="heading" variant={isWide ? 'title' : 'heading'} color="onMedia">
            {player.displayName}
          </Text>
          <Text variant="bodySmall" color="onMediaSecondary">
            {player.region}
          </Text>
          <ThemeProvider appearance="dark">
            <PlayerBadges player={player} isOnMedia style={styles.badges} />
          </ThemeProvider>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    padding: spacing.lg,
    paddingTop: BACKDROP_HEIGHT - spacing.xxl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: BACKDROP_HEIGHT,
    overflow: 'hidden',
  },
  // The net stays above the name, in the part that the gradient fades.
  court: { height: 240, marginTop: -spacing.xl },
  identity: { flex: 1 },
  badges: { marginTop: spacing.xs },
  clubLink: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.md,
    maxWidth: '80%',
    justifyContent: 'center',
  },
  clubPill: {
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
