import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { useFullWidthStyle } from '../layout/gutter';
import { Text } from '../layout/Text';
import { Tabs } from './Tabs';

export function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles();
  const fullWidthStyle = useFullWidthStyle();
  return (
    <View role="tablist" style={[styles.bar, fullWidthStyle]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Tabs
          options={options}
          value={value}
          onChange={onChange}
          style={styles.tab}
          renderContent={(label, isSelected) => (
            <>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </>
          )}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { marginBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
