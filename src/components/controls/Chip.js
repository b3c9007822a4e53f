import { createStyles, radii, spacing } from '../../theme';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
  role = 'button',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  // ARIA allows neither aria-checked nor aria-selected on a button.
  const stateProps =
    role === 'button'
      ? { accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...stateProps}
      {...touchableProps}
    >
      {Boolean(icon) && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {Boolean(trailingIcon) && (
        <Icon name={trailingIcon} size={18} color={color} style={styles.trailingIcon} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  trailingIcon: { marginRight: -spacing.xs },
}));
