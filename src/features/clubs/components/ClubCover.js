import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { ClubLogo } from './ClubLogo';
import { ClubStatusBadge } from './ClubStatusBadge';
import { CoverImage } from './CoverImage';

const LONG_NAME_LENGTH = 24;

export function ClubCover({ club }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cover}>
      <CoverImage club={club} />
      <LinearGradient
        colors={[colors.transparent, colors.mediaOverlay, colors.mediaBackground]}
        locations={[0.15, 0.55, 1]}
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
            variant={club.name.length > LONG_NAME_LENGTH ? 'subheading' : 'title'}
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
  names: { flex: 1 },
}));
