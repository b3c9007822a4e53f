import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useToast } from '../../../components';
import { playerKeys } from '../../players/hooks/playerKeys';
import { fetchBlocksPage, setBlock } from '../api/safety';
import { safetyKeys } from './safetyKeys';

export function useBlocks() {
  const { firebase, userId } = useAccount();
  return usePagedQuery({
    queryKey: safetyKeys.blocks,
    fetchPage: (cursor) => fetchBlocksPage(firebase, userId, cursor),
  });
}

/** The mutation takes `{ userId, isBlocked }`. */
export function useBlockMutation() {
  const { t } = useTranslation();
  const { firebase } = useAccount();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();

  return useMutation({
    mutationFn: (block) => setBlock(firebase, block),
    onSuccess(_result, { userId, isBlocked }) {
      showToast(t(isBlocked ? 'safety.block.done' : 'safety.blocked.unblocked'));
      queryClient.invalidateQueries({ queryKey: playerKeys.detail(userId) });
      queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.dependsOnFollows) });
      return queryClient.invalidateQueries({ queryKey: safetyKeys.blocks });
    },
    onError: showError,
  });
}
