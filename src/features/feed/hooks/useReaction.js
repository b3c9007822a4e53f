import { getReactionCount, toggleReaction } from '@rebond/functions/domain/feed/reactions';
import { HOUR_MS } from '@rebond/functions/domain/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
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
  const queryKey = feedKeys.ownReaction(post.id);

  const { data: ownReaction = NO_REACTION } = useQuery({
    queryKey,
    queryFn: () => fetchReaction(firebase, { postId: post.id, userId }),
    staleTime: HOUR_MS,
  });

  const { mutate } = useMutation({
    mutationFn: ({ postId, reaction }) =>
      saveReaction(firebase, { postId, userId, emoji: reaction.emoji }),
    onError: (error, { postId, previousReaction }) => {
      queryClient.setQueryData(feedKeys.ownReaction(postId), previousReaction);
      queryClient.invalidateQueries({ queryKey: feedKeys.ownReaction(postId) });
      showError(error);
    },
  });

  function toggleEmoji(emoji) {
    const reaction = toggleReaction(post, ownReaction, emoji);
    haptics.play('selection');
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reaction);
    mutate({ postId: post.id, reaction, previousReaction: ownReaction });
  }

  return {
    ownEmoji: ownReaction.emoji,
    getCount: (emoji) => getReactionCount(post, ownReaction, emoji),
    toggleEmoji,
  };
}
