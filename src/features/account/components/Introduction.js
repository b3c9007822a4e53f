import { StyleSheet } from 'react-native';
import { Column, IconCircle, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

export function Introduction({ icon, tone, title, message }) {
  return (
    <Column style={styles.introduction}>
      <Row justify="center">
        <IconCircle icon={icon} tone={tone} size={64} />
      </Row>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.sm } });
