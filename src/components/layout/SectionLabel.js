import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

export function SectionLabel({ title, trailing }) {
  return (
    <Row justify="space-between" gap={spacing.md} style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="overline" color="textSecondary" align="right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.xs } });
