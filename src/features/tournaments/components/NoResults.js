import {
  getActiveFilterNames,
  NO_FILTERS,
  applyFilters,
  removeFilter,
  suggestFilterToRemove,
} from '@rebond/functions/domain/tournaments/filters';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useFilterLabel } from '../hooks/useFilterLabel';

/** Offers the smallest change that gives results: one filter less, no filters, or no search. */
export function NoResults({
  searchMatches,
  queryText,
  filters,
  today,
  onChangeFilters,
  onClearSearch,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getFilterLabel = useFilterLabel();
  const suggestion = useMemo(
    () => searchMatches && suggestFilterToRemove(searchMatches, filters, today),
    [searchMatches, filters, today],
  );

  function getAdvice() {
    if (suggestion) {
      const count = suggestion.resultCount;
      const filter = getFilterLabel(filters, suggestion.name);
      return {
        message: t('tournaments.empty.withoutFilter', {
          count,
          formattedCount: formatNumber(count),
          filter,
        }),
        actionLabel: t('tournaments.empty.removeFilter'),
        onAction: () => onChangeFilters(removeFilter(filters, suggestion.name)),
      };
    }
    if (queryText && applyFilters(searchMatches, NO_FILTERS, today).length === 0) {
      return {
        message: t('tournaments.empty.noMatch', { queryText }),
        actionLabel: t('tournaments.empty.clearSearch'),
        onAction: onClearSearch,
      };
    }
    if (getActiveFilterNames(filters).length > 0) {
      return {
        message: t('tournaments.empty.tooManyFilters'),
        actionLabel: t('tournaments.empty.removeAllFilters'),
        onAction: () => onChangeFilters(NO_FILTERS),
      };
    }
    return { message: t('tournaments.empty.nonePublished') };
  }

  return (
    <EmptyState
      icon={queryText ? 'magnify' : 'trophy-outline'}
      title={t('tournaments.empty.title')}
      {...getAdvice()}
    />
  );
}
