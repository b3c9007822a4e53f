import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { IconCircle } from '../indicators/IconCircle';
import { Text } from '../layout/Text';

export function EmptyState({
  icon = 'tennis-ball',
  tone = 'accent',
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={styles.outerRing}>
          <IconCircle icon={icon} tone={tone} size={76} />
        </View>
      )}
      {Boolean(title) && (
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  outerRing: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: colors.border,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: {
    marginTop: spacing.md,
    minWidth: 180,
    maxWidth: '100%',
    paddingHorizontal: spacing.xxl,
  },
}));
