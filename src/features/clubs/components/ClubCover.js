import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { ClubLogo } from './ClubLogo';
import { ClubStatusBadge } from './ClubStatusBadge';
import { CoverImage } from './CoverImage';

const LONG_NAME_LENGTH = 24;
// Below this height, a full cover would push the content of the tabs off the screen.
const SHORT_SCREEN_HEIGHT = 700;

export function ClubCover({ club }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isScreenShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const hasLongName = club.name.length > LONG_NAME_LENGTH;
  return (
    <View style={[styles.cover, isScreenShort && styles.shortCover]}>
      <CoverImage club={club} />
      <LinearGradient
        colors={[colors.transparent, colors.mediaOverlay, colors.mediaBackground]}
        locations={[0.1, 0.45, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="flex-end">
        <ClubStatusBadge club={club} isOnMedia />
      </Row>
      <Row gap={spacing.md}>
        <ClubLogo club={club} size={68} ring="accent" />
        <Column gap={2} style={styles.names}>
          <Text
            role="heading"
            variant={hasLongName || isScreenShort ? 'subheading' : 'title'}
            color="onMedia"
          >
            {club.name}
          </Text>
          <Text variant="bodySmall" color="onMediaSecondary">
            {club.region}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    gap: 64,
    padding: spacing.lg,
    paddingTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mediaBackground,
  },
  shortCover: { gap: spacing.md },
  names: { flex: 1 },
}));
