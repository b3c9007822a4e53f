import { View } from 'react-native';
import { spacing } from '../../theme';

export function Column({ gap = spacing.sm, align, justify, style, ...viewProps }) {
  return (
    <View style={[{ alignItems: align, justifyContent: justify, gap }, style]} {...viewProps} />
  );
}
