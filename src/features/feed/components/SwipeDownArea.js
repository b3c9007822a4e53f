import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../../theme';

const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 120;

/** Its children follow a downward drag; a long enough one calls `onSwipeDown`. */
export function SwipeDownArea({ onSwipeDown, children }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DISTANCE) {
        scheduleOnRN(onSwipeDown);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <View style={styles.backdrop}>
      <GestureDetector gesture={drag}>
        <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.mediaBackground },
  area: { flex: 1 },
}));
