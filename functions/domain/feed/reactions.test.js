import { getReactionCount, toggleReaction } from './reactions.js';

const POST = { reactionCounts: { fire: 3, clap: 1 }, recountedAt: 10 };
const NO_REACTION = { emoji: null };

test('a new reaction counts before the server has recounted', () => {
  expect(getReactionCount(POST, toggleReaction(POST, NO_REACTION, 'fire'), 'fire')).toBe(4);
});

test('a new reaction counts once after the server has recounted', () => {
  const recountedPost = { reactionCounts: { fire: 4 }, recountedAt: 11 };
  const reaction = toggleReaction(POST, NO_REACTION, 'fire');
  expect(getReactionCount(recountedPost, reaction, 'fire')).toBe(4);
});

test('another emoji replaces the reaction', () => {
  const reaction = toggleReaction(POST, { emoji: 'fire' }, 'clap');
  expect(['fire', 'clap'].map((emoji) => getReactionCount(POST, reaction, emoji))).toEqual([2, 2]);
});

test('a second tap restores the count', () => {
  const reaction = toggleReaction(POST, toggleReaction(POST, NO_REACTION, 'fire'), 'fire');
  expect(getReactionCount(POST, reaction, 'fire')).toBe(3);
});
