import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { radii, useTheme } from '../../../theme';

const TILE_SIZE = 56;
const COMPACT_TILE_WIDTH = 48;
const LONG_CATEGORY_LENGTH = 6;
const APPEARANCES = {
  padel: { icon: 'tennis-ball', fill: 'accentTint', content: 'accentText' },
  tennis: { icon: 'tennis', fill: 'successTint', content: 'success' },
};
const CANCELLED_COLORS = { fill: 'inset', content: 'textSecondary' };

export function CategoryTile({ tournament: { type, category, status }, isCompact }) {
  const { colors } = useTheme();
  const { fill, content } = status === 'cancelled' ? CANCELLED_COLORS : APPEARANCES[type];
  return (
    <View style={[styles.tile, isCompact && styles.compact, { backgroundColor: colors[fill] }]}>
      <Icon name={APPEARANCES[type].icon} size={18} color={content} />
      <Text
        variant={category.length < LONG_CATEGORY_LENGTH ? 'label' : 'captionStrong'}
        color={content}
        allowFontScaling={false}
      >
        {category}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.md,
  },
  compact: { width: COMPACT_TILE_WIDTH },
});
