import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, textVariants, useTheme } from '../../theme';

export const Text = memo(function TextContent({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
