import { Touchable } from './Touchable';

export function Tab({ option, isSelected, onSelect, style, children }) {
  return (
    <Touchable
      role="tab"
      label={option.label}
      aria-selected={isSelected}
      onPress={() => onSelect(option.value)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
