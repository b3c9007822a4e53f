import {
  filtersSchema,
  NO_FILTERS,
  removeElapsedPeriod,
} from '@rebond/functions/domain/tournaments/filters';
import { SORT_ORDERS } from '@rebond/functions/domain/tournaments/ordering';
import { useMemo } from 'react';
import { object, string } from 'yup';
import { useStoredValue } from '../../../api/useStoredValue';
import { useToast } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useToday } from './useToday';

const LIST_SETTINGS = {
  name: 'tournamentFilters',
  schema: object({
    filters: filtersSchema.nullable(),
    sortOrder: string().required().oneOf(SORT_ORDERS),
  }),
  defaultValue: { filters: null, sortOrder: 'soonest' },
};

/** The remembered filters and order. Until the player chooses, the filter is their region. */
export function useListSettings() {
  const { region } = useCurrentPlayer();
  const { showError } = useToast();
  const { value, isLoaded, updateValue } = useStoredValue(LIST_SETTINGS);
  const today = useToday(value.filters?.region);
  const filters = useMemo(
    () => removeElapsedPeriod(value.filters ?? { ...NO_FILTERS, region }, today),
    [value.filters, region, today],
  );
  const updateSettings = (changes) =>
    updateValue((settings) => ({ ...settings, ...changes })).catch(showError);

  return { filters, sortOrder: value.sortOrder, today, isLoaded, updateSettings };
}
