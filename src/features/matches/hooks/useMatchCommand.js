import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { callMatchCommand } from '../api/matches';
import { matchKeys } from './matchKeys';

/**
 * Returns `runCommand(command, input, successMessage)`, which shows the outcome in a toast and
 * resolves whether the command succeeded. Listeners bring the changed match.
 */
export function useMatchCommand() {
  const { firebase } = useAccount();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  const { mutateAsync } = useMutation({
    mutationFn: ({ command, input }) => callMatchCommand(firebase, command, input),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: matchKeys.allOpen });
    },
  });

  return async function runCommand(command, input, successMessage) {
    try {
      await mutateAsync({ command, input });
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
