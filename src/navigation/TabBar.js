import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Icon, Text } from '../components';
import { PlayerAvatar } from '../features/players/components/PlayerAvatar';
import { useCurrentPlayer } from '../features/players/hooks/useCurrentPlayer';
import { createStyles, radii, spacing } from '../theme';
import { TAB_ICONS } from './routes';

const ICON_SIZE = 24;
const NARROW_SCREEN_WIDTH = 360;
const SPRING = { damping: 14, stiffness: 220, mass: 0.7 };

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useCurrentPlayer();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const color = isSelected ? 'accentText' : 'textSecondary';

  const progress = useDerivedValue(() => withSpring(isSelected ? 1 : 0, SPRING));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -2 * progress.value }, { scale: 1 + 0.14 * progress.value }],
  }));
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.value }] }));

  return (
    <Pressable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
    >
      <Animated.View style={iconStyle}>
        {name === 'Profile' ? (
          <PlayerAvatar player={player} size={ICON_SIZE} />
        ) : (
          <Icon name={TAB_ICONS[name]} size={ICON_SIZE} color={color} />
        )}
      </Animated.View>
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isNarrow && styles.narrowLabel}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
  pressedTab: { opacity: 0.6 },
  indicator: { width: 18, height: 3, borderRadius: radii.pill, backgroundColor: colors.accent },
  narrowLabel: { fontSize: 10 },
}));
