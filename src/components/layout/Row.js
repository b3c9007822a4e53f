import { View } from 'react-native';
import { spacing } from '../../theme';

export function Row({ gap = spacing.sm, align = 'center', justify, wrap, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
