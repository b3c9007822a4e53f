import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useCurrentPlayer } from '../hooks/useCurrentPlayer';

/** Refreshes the queries marked `meta.dependsOnResults` when one of the player's matches validates. */
export function ResultRefresher() {
  const queryClient = useQueryClient();
  const { matchCount } = useCurrentPlayer();
  const lastMatchCount = useRef(matchCount);

  useEffect(() => {
    if (matchCount !== lastMatchCount.current) {
      lastMatchCount.current = matchCount;
      queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.dependsOnResults) });
    }
  }, [matchCount, queryClient]);

  return null;
}
