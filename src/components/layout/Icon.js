import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useTheme } from '../../theme';

export const Icon = memo(function IconContent({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  // The explicit box prevents a layout shift while the icon font loads.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[box, style]}
    />
  );
});
