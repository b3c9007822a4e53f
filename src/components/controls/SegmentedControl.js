import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../layout/Text';
import { Tab } from './Tab';

const TRACK_PADDING = 3;

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={String(option.value)}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Tab>
        );
      })}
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
