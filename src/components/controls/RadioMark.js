import { Icon } from '../layout/Icon';

export function RadioMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'accentText' : 'textSecondary'}
    />
  );
}
