import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { joinLabels } from '../controls/joinLabels';
import { Touchable } from '../controls/Touchable';
import { IconCircle } from '../indicators/IconCircle';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  tone = 'default',
  hasChevron = true,
}) {
  const isDanger = tone === 'danger';
  const trailingText = typeof trailing === 'string' ? trailing : null;
  const trailingNode = trailingText === null ? trailing : null;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={isDanger ? 'error' : 'accent'} /> : leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        color={isDanger ? 'error' : 'text'}
        numberOfLines={3}
      />
      {Boolean(trailingText) && (
        <Text variant="bodySmall" color="textSecondary" align="right" style={styles.trailingText}>
          {trailingText}
        </Text>
      )}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable
          label={joinLabels(title, subtitle, trailingText)}
          onPress={onPress}
          style={styles.content}
        >
          {content}
          {hasChevron && !trailingNode && <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {Boolean(trailingNode) && <View style={styles.trailingNode}>{trailingNode}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  trailingNode: { paddingVertical: 6 },
  trailingText: { maxWidth: '40%' },
});
