import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

/** The short statements under `textKey`. `icons` has the icon of each one, by name and in order. */
export function FactList({ textKey, icons, iconColor = 'textSecondary' }) {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.md}>
      {Object.entries(icons).map(([name, icon]) => (
        <Row key={name} gap={spacing.md} align="flex-start">
          <Icon name={icon} size={20} color={iconColor} />
          <Text variant="bodySmall">{t(`${textKey}.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}
