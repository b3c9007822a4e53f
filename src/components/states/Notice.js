import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { TONES } from '../indicators/tones';
import { Icon } from '../layout/Icon';
import { Row } from '../layout/Row';
import { Text } from '../layout/Text';

const NOTICE_TONES = {
  info: { fill: 'inset', content: 'text', defaultIcon: 'information' },
  error: { ...TONES.error, defaultIcon: 'alert-circle' },
  success: { ...TONES.success, defaultIcon: 'check-circle' },
  accent: { ...TONES.accent, defaultIcon: 'lightning-bolt' },
};

export function Notice({ tone = 'info', title, message, icon, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { fill, content, defaultIcon } = NOTICE_TONES[tone];
  return (
    <Row align="flex-start" gap={10} style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={content} />
      <View style={styles.body}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {Boolean(title) && (
            <Text variant="label" color={content}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text variant="bodySmall">{message}</Text>}
        </View>
        {Boolean(actionLabel) && (
          <Button
            label={actionLabel}
            onPress={onAction}
            variant="inverse"
            size="small"
            style={styles.action}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
});
