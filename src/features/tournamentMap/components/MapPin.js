import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createStyles, fontFamilies, radii } from '../../../theme';

const MIN_SIZE = 34;
const SIZE_PER_DIGIT = 6;

/** A disc that shows `count`, or `icon` without one. A cluster has a halo, and a venue an outline. */
export function MapPin({ count, icon = 'tennis-ball', isCluster, isSelected }) {
  const styles = useStyles();
  const size = MIN_SIZE + SIZE_PER_DIGIT * (String(count ?? 1).length - 1);
  const color = isSelected ? 'background' : 'onAccent';
  return (
    <View style={[styles.margin, isCluster && styles.halo]}>
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          !isCluster && styles.outline,
          isSelected && styles.selected,
        ]}
      >
        {count ? (
          <Text variant="label" color={color} allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        ) : (
          <Icon name={icon} size={20} color={color} />
        )}
      </View>
    </View>
  );
}

export function PositionDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = createStyles((colors) => ({
  margin: { padding: 5, borderRadius: radii.pill },
  halo: { backgroundColor: `${colors.accent}4D` },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  outline: { borderWidth: 2, borderColor: colors.onAccent },
  selected: { borderColor: colors.accent, backgroundColor: colors.text },
  count: { fontFamily: fontFamilies.bold },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.userPosition,
  },
}));
