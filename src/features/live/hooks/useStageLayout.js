import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_HEIGHT = 640;
const NARROW_WIDTH = 375;

export function useStageLayout() {
  const { width, height } = useSafeAreaFrame();
  return {
    isLandscape: width > height,
    isCompact: height < COMPACT_HEIGHT,
    isNarrow: width < NARROW_WIDTH,
  };
}
