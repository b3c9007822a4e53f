import { Column, IconCircle, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useStageLayout } from '../hooks/useStageLayout';

export function StageMessage({ icon, title, message }) {
  const { isCompact } = useStageLayout();
  return (
    <Column role="status" aria-live="polite" align="center" gap={spacing.sm}>
      {!isCompact && <IconCircle icon={icon} tone="solid" size={72} />}
      <Text role="heading" variant={isCompact ? 'heading' : 'largeTitle'} align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'bodySmall' : 'body'} color="onMediaSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
