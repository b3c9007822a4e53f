import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** The title and subtitle that fill the middle of a row. */
export function TitleBlock({ title, subtitle, variant = 'bodyStrong', ...titleProps }) {
  return (
    <View style={styles.block}>
      <Text variant={variant} {...titleProps}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1 } });
