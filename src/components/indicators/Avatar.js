import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { avatarColors, fontFamilies, radii, useTheme } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { getInitials } from './getInitials';

const MIN_SIZE_FOR_TWO_INITIALS = 34;
const RING_COLORS = { accent: 'accent', live: 'live', muted: 'border' };

function getAvatarColor(seed) {
  const hash = Array.from(seed).reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 65521,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

/** Decorative: the row or the control that contains it states the name. */
export function Avatar({ name, seed, uri, size = 40, ring, isPlaceholder }) {
  const { colors } = useTheme();
  const initialCount = size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2;
  const initials = isPlaceholder ? '' : getInitials(name ?? '', initialCount);
  const fontSize = Math.round(size * (initialCount === 1 ? 0.44 : 0.36));
  const backgroundColor = isPlaceholder ? colors.border : getAvatarColor(seed ?? name ?? '');

  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        ring && [styles.ring, { borderColor: colors[RING_COLORS[ring]] }],
      ]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        {initials ? (
          <Text
            color="onAvatar"
            allowFontScaling={false}
            style={[styles.initials, { fontSize, lineHeight: Math.round(fontSize * 1.25) }]}
          >
            {initials}
          </Text>
        ) : (
          <Icon
            name="account"
            size={Math.round(size * 0.6)}
            color={isPlaceholder ? 'textSecondary' : 'onAvatar'}
          />
        )}
        {Boolean(uri) && !isPlaceholder && (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  initials: { fontFamily: fontFamilies.bold },
});
