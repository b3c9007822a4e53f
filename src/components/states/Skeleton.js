import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesProvider';
import { useTheme } from '../../theme';
import { renderSkeletonShapes } from './skeletonShapes';

export function Skeleton({ variant = 'rows', count }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { Skeleton: SkeletonView } = useServices().views;
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} aria-busy>
      <SkeletonView
        backgroundColor={colors.inset}
        highlightColor={colors.border}
        isAnimated={!isMotionReduced}
      >
        {renderSkeletonShapes(variant, count)}
      </SkeletonView>
    </View>
  );
}
