import { StyleSheet } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { radii, spacing } from '../../../theme';

/** The row that stands for the tournaments that have already started. */
export function StartedToggle({ label, isExpanded, onPress }) {
  return (
    <Card label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <Icon name="progress-clock" size={20} color="accentText" />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  label: { flex: 1 },
});
