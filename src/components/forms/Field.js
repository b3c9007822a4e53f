import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../layout/Column';
import { Icon } from '../layout/Icon';
import { Row } from '../layout/Row';
import { Text } from '../layout/Text';

/** Lays out an input between its label and its error, hint or character counter. */
export function Field({ label, error, hint, counterText, style, children }) {
  const message = error || hint;
  return (
    <Column gap={6} style={style}>
      {Boolean(label) && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(message || counterText) && (
        <Row gap={spacing.xs} align="flex-start">
          {Boolean(error) && <Icon name="alert-circle" size={18} color="error" />}
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="bodySmall"
            color={error ? 'error' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {Boolean(counterText) && (
            <Text variant="bodySmall" color="textSecondary">
              {counterText}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
