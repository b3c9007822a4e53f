import { getReactionCount, toggleReaction } from '@rebond/functions/domain/feed/reactions';
import { HOUR_MS } from '@rebond/functions/domain/time';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { fetchReaction, saveReaction } from '../api/reactions';
import { feedKeys } from './feedKeys';

const NO_REACTION = { emoji: null };

/** The player's reaction to `post`. A change shows at once, and rolls back if it is refused. */
export function useReaction(post) {
  const { firebase, userId } = useAccount();
  const { haptics } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();

  const { data: savedReaction = NO_REACTION } = useQuery({
    queryKey: feedKeys.ownReaction(post.id),
    queryFn: () => fetchReaction(firebase, { postId: post.id, userId }),
    staleTime: HOUR_MS,
  });

  // An unconfirmed change stays out of the query cache, which outlives a restart.
  const pendingChanges = useMutationState({
    filters: { mutationKey: feedKeys.reactionChange, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const ownReaction =
    pendingChanges.filter(({ postId }) => postId === post.id).at(-1)?.reaction ?? savedReaction;

  const { mutate } = useMutation({
    mutationKey: feedKeys.reactionChange,
    async mutationFn({ postId, reaction }) {
      const filter = { queryKey: feedKeys.ownReaction(postId) };
      // If the app stops before the response, its next start reads the outcome from the server.
      queryClient.invalidateQueries({ ...filter, refetchType: 'none' });
      await saveReaction(firebase, { postId, userId, emoji: reaction.emoji });
      await queryClient.cancelQueries(filter);
      queryClient.setQueryData(filter.queryKey, reaction);
    },
    onError(error, { postId }) {
      // A read made during the write includes the refused change.
      queryClient.invalidateQueries({ queryKey: feedKeys.ownReaction(postId) });
      showError(error);
    },
  });

  function toggleEmoji(emoji) {
    haptics.play('selection');
    mutate({ postId: post.id, reaction: toggleReaction(post, ownReaction, emoji) });
  }

  return {
    ownEmoji: ownReaction.emoji,
    getCount: (emoji) => getReactionCount(post, ownReaction, emoji),
    toggleEmoji,
  };
}
