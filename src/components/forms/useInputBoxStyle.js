import { createStyles, radii, spacing } from '../../theme';

/** Returns the style of the filled box shared by every input. */
export function useInputBoxStyle({ isFocused, hasError }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
}));
