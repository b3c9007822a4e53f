import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { number } from 'yup';
import { useAccount } from '../../../api/AccountProvider';
import { useStoredValue } from '../../../api/useStoredValue';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { fetchValidationChanges } from '../api/points';
import { rankingKeys } from './rankingKeys';

const SEEN_MATCH_COUNT = {
  name: 'seenMatchCount',
  schema: number().integer().min(0),
  defaultValue: null,
};

/**
 * The oldest validation that this phone has not shown: `changes` are its points changes, and are
 * empty when there is none. Matches validated before the first sign-in count as seen.
 */
export function useUnseenValidation() {
  const { firebase, userId } = useAccount();
  const { matchCount } = useCurrentPlayer();
  const { value: seenCount, isLoaded, updateValue } = useStoredValue(SEEN_MATCH_COUNT);
  const unseenCount = seenCount === null ? 0 : matchCount - seenCount;
  const sequence = unseenCount > 0 ? seenCount + 1 : null;

  useEffect(() => {
    if (isLoaded && seenCount === null) {
      updateValue(() => matchCount);
    }
  }, [isLoaded, seenCount, matchCount, updateValue]);

  const { data: changes = [] } = useQuery({
    queryKey: rankingKeys.validation(sequence),
    queryFn: () => fetchValidationChanges(firebase, { userId, sequence }),
    enabled: sequence !== null,
    meta: { isTransient: true, dependsOnResults: true },
  });

  return { changes, unseenCount, markSeen: () => updateValue(() => sequence ?? seenCount) };
}
