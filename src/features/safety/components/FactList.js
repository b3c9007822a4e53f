import { Column, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

/** Short statements, each after its icon. `facts` is `[{ icon, text }]`. */
export function FactList({ facts, iconColor = 'textSecondary' }) {
  return (
    <Column gap={spacing.md}>
      {facts.map(({ icon, text }) => (
        <Row key={text} gap={spacing.md} align="flex-start">
          <Icon name={icon} size={20} color={iconColor} />
          <Text variant="bodySmall">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
