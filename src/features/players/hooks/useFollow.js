import { FOLLOW_TARGETS } from '@rebond/functions/domain/follows';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { setFollow } from '../api/players';
import { playerKeys } from './playerKeys';
import { useRelations } from './useRelations';

/** `targetType` is 'user' or 'club'. A change shows at once, and rolls back if it is refused. */
export function useFollow(targetType, targetId) {
  const { firebase } = useAccount();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { relationsField } = FOLLOW_TARGETS[targetType];
  const isFollowing = useRelations()[relationsField].includes(targetId);

  function setCachedFollow(follow) {
    queryClient.setQueryData(playerKeys.relations, (relations) => {
      if (!relations) {
        return undefined;
      }
      const otherIds = relations[relationsField].filter((id) => id !== follow.targetId);
      const ids = follow.isFollowing ? [...otherIds, follow.targetId] : otherIds;
      return { ...relations, [relationsField]: ids };
    });
  }

  const { mutate } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `follow/${targetId}` },
    mutationFn: (follow) => setFollow(firebase, follow),
    onMutate: setCachedFollow,
    onSuccess: (_result, follow) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey, meta }) =>
          Boolean(meta?.dependsOnFollows) ||
          (queryKey[1] === 'detail' && queryKey[2] === follow.targetId),
      }),
    onError: (error, follow) => {
      setCachedFollow({ ...follow, isFollowing: !follow.isFollowing });
      showError(error);
    },
  });

  return {
    isFollowing,
    toggleFollow: () => mutate({ targetType, targetId, isFollowing: !isFollowing }),
  };
}
