import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Column, CourtIllustration, Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { PlayerBadges } from './PlayerBadges';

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
  return (
    <View style={styles.cover}>
      <CourtIllustration style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.transparent, colors.mediaOverlay, colors.mediaBackground]}
        locations={[0.1, 0.55, 1]}
        style={StyleSheet.absoluteFill}
      />
      <HomeClubLink clubId={player.homeClubId} />
      <Row gap={spacing.md} align="flex-end">
        <PlayerAvatar player={player} size={84} ring="accent" />
        <Column gap={2} style={styles.identity}>
          <Text role="heading" variant="title" color="onMedia">
            {player.displayName}
          </Text>
          <Text variant="bodySmall" color="onMediaSecondary">
            {player.region}
          </Text>
          <PlayerBadges player={player} isOnMedia style={styles.badges} />
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    padding: spacing.lg,
    paddingTop: 104,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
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
