import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../layout/Text';
import { Tabs } from './Tabs';

const TRACK_PADDING = 3;

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      <Tabs
        options={options}
        value={value}
        onChange={onChange}
        style={styles.segment}
        selectedStyle={styles.selected}
        renderContent={(label, isSelected) => (
          <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} align="center">
            {label}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.accent },
}));
