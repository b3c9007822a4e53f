import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import { useFullWidthStyle } from '../layout/gutter';

export function ChipRow({ children, style }) {
  const fullWidthStyle = useFullWidthStyle();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, fullWidthStyle, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: GUTTER },
});
