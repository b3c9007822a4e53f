import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Row } from './Row';
import { Text } from './Text';

const NARROW_WINDOW_WIDTH = 360;

export function Header({
  title,
  subtitle,
  actions,
  isLarge,
  backIcon = 'chevron-left',
  onBack,
  isOnAccent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const largeVariant = width < NARROW_WINDOW_WIDTH ? 'title' : 'largeTitle';

  return (
    <Row gap={spacing.md} style={styles.header}>
      {!isLarge && (
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'ui.close' : 'ui.back')}
          variant={isOnAccent ? 'onAccent' : 'inset'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isLarge ? largeVariant : 'subheading'}
            color={isOnAccent ? 'onAccent' : 'text'}
            numberOfLines={isLarge ? 1 : 2}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(actions) && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
