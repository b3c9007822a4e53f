import {
  FILTER_NAMES,
  getActiveFilterNames,
  removeFilter,
} from '@rebond/functions/domain/tournaments/filters';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { useFilterLabel } from '../hooks/useFilterLabel';

/** Active filters come first and are removed by a tap; the others call `onOpenFilter(name)`. */
export function FilterChips({ filters, onChange, onOpenFilter }) {
  const { t } = useTranslation();
  const getFilterLabel = useFilterLabel();
  const activeNames = getActiveFilterNames(filters);
  const inactiveNames = FILTER_NAMES.filter((name) => !activeNames.includes(name));

  // The key scrolls the row back to its start, where a new filter appears.
  return (
    <ChipRow key={activeNames.join()}>
      {activeNames.map((name) => (
        <Chip
          key={name}
          isSelected
          label={getFilterLabel(filters, name)}
          accessibilityLabel={t('tournaments.filters.remove', {
            filter: getFilterLabel(filters, name),
          })}
          trailingIcon="close"
          onPress={() => onChange(removeFilter(filters, name))}
        />
      ))}
      {inactiveNames.map((name) => (
        <Chip
          key={name}
          label={t(`tournaments.filters.names.${name}`)}
          trailingIcon="menu-down"
          onPress={() => onOpenFilter(name)}
        />
      ))}
    </ChipRow>
  );
}
