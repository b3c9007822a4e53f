import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { searchClubs } from '../api/clubs';
import { clubKeys } from './clubKeys';

export function useClubSearch(typedText, region) {
  const { firebase } = useAccount();
  const queryText = useDebouncedValue(typedText.trim());
  return useQuery({
    queryKey: clubKeys.search(queryText, region),
    queryFn: () => searchClubs(firebase, { queryText, region }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}
