import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { useRecentSearches } from './useRecentSearches';

/** The state of the search field. A search becomes recent when submitted or when a screen opens. */
export function useSearchInput() {
  const navigation = useNavigation();
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const [typedText, setTypedText] = useState('');
  const [isActive, setIsActive] = useState(false);
  const queryText = useDeferredValue(typedText.trim());

  function finishSearch() {
    addRecentSearch(typedText);
    setIsActive(false);
  }
  useEffect(() => navigation.addListener('blur', finishSearch));

  return {
    queryText,
    setTypedText,
    suggestedSearches: isActive && !queryText ? recentSearches : [],
    clearRecentSearches,
    fieldProps: {
      value: typedText,
      onChangeText(text) {
        setTypedText(text);
        setIsActive(true);
      },
      onFocus: () => setIsActive(true),
      onSubmitEditing: finishSearch,
    },
  };
}
