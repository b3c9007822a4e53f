import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DELAY_MS = 400;
const DURATION_MS = 1100;
const easeOut = Easing.out(Easing.cubic);

/** Returns a ratio that runs once from 0 to 1 after mount, or 1 when motion is reduced. */
export function useCountUp() {
  const isMotionReduced = useReducedMotion();
  const [ratio, setRatio] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const startTime = Date.now() + DELAY_MS;
    let frameId = requestAnimationFrame(function updateRatio() {
      const timeRatio = Math.min(1, Math.max(0, Date.now() - startTime) / DURATION_MS);
      setRatio(easeOut(timeRatio));
      if (timeRatio < 1) {
        frameId = requestAnimationFrame(updateRatio);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return isMotionReduced ? 1 : ratio;
}
