import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { callClubCommand } from '../api/clubs';
import { clubKeys } from './clubKeys';

/**
 * Runs `writeChange(firebase, variables)`, reports the outcome in a toast, and refreshes the clubs.
 * The callbacks run even when the change itself has unmounted the component.
 */
export function useClubMutation(writeChange, { successMessage, onSuccess, onError }) {
  const { firebase } = useAccount();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: (variables) => writeChange(firebase, variables),
    onSuccess(result) {
      showToast(successMessage);
      onSuccess?.(result);
    },
    onError(error, variables) {
      showError(error);
      onError?.(error, variables);
    },
    // A refusal usually means that another manager changed the club.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: clubKeys.all });
    },
  });
}

export function useClubCommand(command, options) {
  return useClubMutation((firebase, input) => callClubCommand(firebase, command, input), options);
}
