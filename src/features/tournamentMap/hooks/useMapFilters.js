import { useMemo, useState } from 'react';
import { useListSettings } from '../../tournaments/hooks/useListSettings';
import { DEFAULT_RADIUS_KM, NO_FILTERS } from '../mapFilters';

/** Returns `[filters, setFilters]`. Until the player changes them, the sport is the list's. */
export function useMapFilters() {
  const { type } = useListSettings().filters;
  const [chosenFilters, setChosenFilters] = useState(null);
  const filters = useMemo(
    () => chosenFilters ?? { ...NO_FILTERS, radiusKm: DEFAULT_RADIUS_KM, type },
    [chosenFilters, type],
  );
  return [filters, setChosenFilters];
}
