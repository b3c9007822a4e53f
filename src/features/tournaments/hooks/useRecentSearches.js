import { splitSearchWords } from '@rebond/functions/domain/searchText';
import { array, string } from 'yup';
import { useStoredValue } from '../../../api/useStoredValue';
import { useServices } from '../../../services/ServicesProvider';

const MAX_RECENT_SEARCH_COUNT = 6;
const RECENT_SEARCHES = {
  name: 'recentTournamentSearches',
  schema: array(string().required()),
  defaultValue: [],
};

const normalizeQuery = (queryText) => splitSearchWords(queryText).join(' ');

export function useRecentSearches() {
  const { crashReporter } = useServices();
  const { value, updateValue } = useStoredValue(RECENT_SEARCHES);
  const updateSearches = (getNextSearches) =>
    updateValue(getNextSearches).catch((error) => crashReporter.reportError(error));

  function addRecentSearch(queryText) {
    const normalizedQuery = normalizeQuery(queryText);
    if (normalizedQuery) {
      updateSearches((searches) =>
        [
          queryText.trim(),
          ...searches.filter((search) => normalizeQuery(search) !== normalizedQuery),
        ].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
    }
  }

  return {
    recentSearches: value,
    addRecentSearch,
    clearRecentSearches: () => updateSearches(() => []),
  };
}
