import { useMutation, useQueryClient } from '@tanstack/react-query';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';

/** Refreshes the lists and the catalog, after a failure too, which may be a lost response. */
export function useTournamentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: tournamentKeys.all });
    },
  });
}
