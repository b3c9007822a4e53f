import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { createStyles, radii } from '../../../theme';

/** A round "W" or "L". Decorative: its container states the result. */
export function OutcomeMark({ isWin, size = 24 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      style={[styles.mark, isWin ? styles.win : styles.loss, { width: size, height: size }]}
    >
      <Text
        variant={size > 32 ? 'bodyStrong' : 'captionStrong'}
        color={isWin ? 'success' : 'error'}
        allowFontScaling={false}
      >
        {t(isWin ? 'history.winLetter' : 'history.lossLetter')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  win: { backgroundColor: colors.successTint },
  loss: { backgroundColor: colors.errorTint },
}));
