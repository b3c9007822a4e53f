import { StyleSheet } from 'react-native';
import { Card, IconCircle, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useStageLayout } from '../hooks/useStageLayout';

export function StageMessage({ icon, title, message }) {
  const { isCompact } = useStageLayout();
  return (
    <Card role="status" aria-live="polite" style={[styles.card, isCompact && styles.compactCard]}>
      {!isCompact && <IconCircle icon={icon} tone="solid" size={72} />}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'bodySmall' : 'body'} color="onMediaSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  compactCard: { gap: spacing.xs, padding: spacing.md },
});
