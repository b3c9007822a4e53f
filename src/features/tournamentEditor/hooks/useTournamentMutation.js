import { useMutation, useQueryClient } from '@tanstack/react-query';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';

/** Refreshes the lists and the catalog after `mutationFn`, without waiting for them. */
export function useTournamentMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: tournamentKeys.all });
    },
  });
}
