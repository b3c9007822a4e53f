import { useTranslation } from 'react-i18next';
import { Header, Notice, Screen } from '../../../components';
import { HeaderActions } from '../components/HeaderActions';
import { NoResults } from '../components/NoResults';
import { RecentSearches } from '../components/RecentSearches';
import { ResultSummary } from '../components/ResultSummary';
import { SearchAndFilters } from '../components/SearchAndFilters';
import { TournamentList } from '../components/TournamentList';
import { useListSettings } from '../hooks/useListSettings';
import { useSearchInput } from '../hooks/useSearchInput';
import { useTournamentList } from '../hooks/useTournamentList';

export function TournamentsScreen() {
  const { t } = useTranslation();
  const settings = useListSettings();
  const search = useSearchInput();
  const list = useTournamentList(settings, search.queryText);
  const { catalogQuery } = list;
  const changeFilters = (filters) => settings.updateSettings({ filters });

  const listHeader = (
    <>
      {search.suggestedSearches.length > 0 && (
        <RecentSearches
          searches={search.suggestedSearches}
          onSelect={search.setTypedText}
          onClear={search.clearRecentSearches}
        />
      )}
      {list.resultCount !== 0 && (
        <ResultSummary
          resultCount={list.resultCount}
          sortOrder={settings.sortOrder}
          onChangeSortOrder={(sortOrder) => settings.updateSettings({ sortOrder })}
        />
      )}
      {catalogQuery.isLoadingError && list.query !== catalogQuery && (
        <Notice
          tone="error"
          message={t('tournaments.list.catalogError')}
          actionLabel={t('common.retry')}
          onAction={catalogQuery.refetch}
        />
      )}
    </>
  );

  return (
    <Screen
      hasTabBar
      header={<Header isLarge title={t('tabs.Tournaments')} actions={<HeaderActions />} />}
    >
      {settings.isLoaded && (
        <>
          <SearchAndFilters
            searchFieldProps={search.fieldProps}
            filters={settings.filters}
            entries={list.searchMatches}
            onChangeFilters={changeFilters}
          />
          <TournamentList
            list={list}
            settings={settings}
            queryText={search.queryText}
            header={listHeader}
            empty={
              <NoResults
                searchMatches={list.searchMatches}
                queryText={search.queryText}
                filters={settings.filters}
                today={settings.today}
                onChangeFilters={changeFilters}
                onClearSearch={() => search.setTypedText('')}
              />
            }
          />
        </>
      )}
    </Screen>
  );
}
