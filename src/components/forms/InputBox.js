import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, MAX_FONT_SCALE, spacing, textVariants, useTheme } from '../../theme';
import { SheetContext } from '../overlays/overlayContexts';
import { useInputBoxStyle } from './useInputBoxStyle';

/** A themed text input in its box. Inside a sheet, it moves the sheet above the keyboard. */
export function InputBox({ leading, trailing, hasError, onFocus, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError });
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[boxStyle, style]}>
      {leading}
      <Input
        onFocus={handleFocus}
        onBlur={handleBlur}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
