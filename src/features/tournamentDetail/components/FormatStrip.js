import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { createStyles, spacing } from '../../../theme';

/** Unlike the numbers of a `StatStrip`, these values are words, so a cell that does not fit wraps. */
export function FormatStrip({ tournament: { level, surface, federation } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const values = {
    level: t(`tournaments.levels.${level}`),
    surface: t(`tournaments.surfaces.${surface}`),
    federation,
  };
  return (
    <Card isPadded={false}>
      <View style={styles.strip}>
        {Object.entries(values).map(([name, value]) => (
          <View key={name} accessible style={styles.cell}>
            <Text variant="bodyStrong" align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`tournamentDetail.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margin moves the separator of each line's first cell out of the card.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginLeft: -1,
    paddingVertical: spacing.md,
  },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
