import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

export function Card({ onPress, label, tone = 'default', isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], isPadded ? styles.padded : styles.clipped, style];
  if (onPress) {
    return <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.lg, borderWidth: 1 },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  default: { backgroundColor: colors.card, borderColor: colors.border },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  inset: { backgroundColor: colors.inset, borderColor: colors.inset },
}));
