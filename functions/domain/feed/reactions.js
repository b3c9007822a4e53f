/** The displayed character of each stored `emoji` value. */
export const EMOJIS = { fire: '🔥', clap: '👏', laugh: '😂', wow: '😮' };

export function getReactionId({ postId, userId }) {
  return `${postId}_${userId}`;
}

// The server recounts a moment after a reaction is written. Until then, the player's own reaction
// is `{ emoji, baseline }`: `baseline.emoji` is the one that the count of `baseline.recountedAt` holds.

function getCountedEmoji(post, { emoji, baseline }) {
  return baseline && baseline.recountedAt === post.recountedAt ? baseline.emoji : emoji;
}

/** Returns `ownReaction` after a tap on `emoji`, which replaces another one or removes itself. */
export function toggleReaction(post, ownReaction, emoji) {
  return {
    emoji: ownReaction.emoji === emoji ? null : emoji,
    baseline: { emoji: getCountedEmoji(post, ownReaction), recountedAt: post.recountedAt },
  };
}

/** Returns the count of `emoji`, including a change of `ownReaction` that is not yet counted. */
export function getReactionCount(post, ownReaction, emoji) {
  const countedOwnCount = getCountedEmoji(post, ownReaction) === emoji ? 1 : 0;
  const othersCount = Math.max(0, (post.reactionCounts[emoji] ?? 0) - countedOwnCount);
  return othersCount + (ownReaction.emoji === emoji ? 1 : 0);
}
