import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh handler of a screen whose queries depend on match results. */
export function useRefreshResults() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries(
      { predicate: ({ meta }) => Boolean(meta?.dependsOnResults) },
      { throwOnError: true },
    );
}
