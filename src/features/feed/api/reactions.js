import { getReactionId } from '@rebond/functions/domain/feed/reactions';
import { deleteDocument, fetchDocument, setDocument } from '../../../api/firestore';

const getReactionPath = (reaction) => `reactions/${getReactionId(reaction)}`;

/** Resolves `{ emoji }`, with a null `emoji` when the player has not reacted. */
export async function fetchReaction(firebase, { postId, userId }) {
  const reaction = await fetchDocument(firebase, getReactionPath({ postId, userId }));
  return { emoji: reaction?.emoji ?? null };
}

/** `reaction` is `{ postId, userId, emoji }`; a null `emoji` removes it. */
export function saveReaction(firebase, reaction) {
  const path = getReactionPath(reaction);
  return reaction.emoji ? setDocument(firebase, path, reaction) : deleteDocument(firebase, path);
}
