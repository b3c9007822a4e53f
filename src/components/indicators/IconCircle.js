import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon } from '../layout/Icon';
import { TONES } from './tones';

export function IconCircle({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
