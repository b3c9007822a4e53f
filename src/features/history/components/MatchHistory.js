import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, SectionLabel } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { NO_FILTERS, useHistoryMonths } from '../hooks/useHistoryMonths';
import { useRefreshResults } from '../hooks/useRefreshResults';
import { useStatisticsQuery } from '../hooks/useStatistics';
import { HistoryFilters } from './HistoryFilters';
import { MatchRecordCard } from './MatchRecordCard';
import { RecordSummary } from './RecordSummary';

const getItemType = (item) => (item.records ? 'month' : 'record');

function MonthLabel({ month, totals }) {
  const { t } = useTranslation();
  const { formatDate, formatDelta } = useFormat();
  const totalsText =
    totals &&
    t('history.monthTotals', {
      winCount: totals.winCount,
      lossCount: totals.lossCount,
      delta: formatDelta(totals.delta),
    });
  return <SectionLabel title={formatDate(month, 'monthYear')} trailing={totalsText} />;
}

function renderItem({ item }) {
  return item.records ? (
    <MonthLabel month={item.month} totals={item.totals} />
  ) : (
    <MatchRecordCard record={item} />
  );
}

/** The History tab: the signed-in player's validated matches by month, with filters. */
export function MatchHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, matchCount } = useCurrentPlayer();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, months } = useHistoryMonths(filters);
  const { data: statistics } = useStatisticsQuery(userId);
  const refreshResults = useRefreshResults();

  if (matchCount === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        actionLabel={t('history.empty.action')}
        onAction={() => navigation.push('MatchEditor', { isPlayed: true })}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={months.flatMap((group) => [{ id: group.month, ...group }, ...group.records])}
      renderItem={renderItem}
      getItemType={getItemType}
      gap={10}
      skeleton="cards"
      onRefresh={refreshResults}
      header={
        <>
          {statistics?.matchCount > 0 && (
            <RecordSummary
              statistics={statistics}
              onPress={() => navigation.push('Statistics', { userId })}
            />
          )}
          <HistoryFilters filters={filters} onChange={setFilters} />
        </>
      }
      empty={
        <EmptyState
          icon="filter-remove-outline"
          title={t('history.noResults.title')}
          message={t('history.noResults.message')}
          actionLabel={t('history.noResults.action')}
          onAction={() => setFilters(NO_FILTERS)}
        />
      }
    />
  );
}
