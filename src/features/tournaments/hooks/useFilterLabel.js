import { useTranslation } from 'react-i18next';
import { useFormatDateRange } from './useFormatDateRange';

/** Returns `getFilterLabel(filters, name)`, the value of an active filter in words. */
export function useFilterLabel() {
  const { t } = useTranslation();
  const formatDateRange = useFormatDateRange();
  const formatters = {
    region: ({ region }) => region,
    period: ({ period, customRange }) =>
      period === 'custom'
        ? formatDateRange(customRange.fromDate, customRange.toDate)
        : t(`tournaments.periods.${period}`),
    type: ({ type }) => t(`tournaments.types.${type}`),
    level: ({ level }) => t(`tournaments.levels.${level}`),
    categories: ({ categories }) => categories.join(', '),
    genders: ({ genders }) =>
      genders.map((gender) => t(`tournaments.genders.${gender}`)).join(', '),
  };
  return (filters, name) => formatters[name](filters);
}
