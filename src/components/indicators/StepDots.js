import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, radii } from '../../theme';
import { Row } from '../layout/Row';

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 28;

export function StepDots({ count, index }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('ui.step', { step: index + 1, stepCount: count })}
      gap={6}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <Dot key={dotIndex} isCurrent={dotIndex === index} isReached={dotIndex <= index} />
      ))}
    </Row>
  );
}

function Dot({ isCurrent, isReached }) {
  const styles = useStyles();
  const stretch = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE),
  }));
  return <Animated.View style={[styles.dot, isReached && styles.reached, stretch]} />;
}

const useStyles = createStyles((colors) => ({
  dot: { height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
