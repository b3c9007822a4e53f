import { deleteExpiredStories } from './deleteExpiredStories.js';
import { deleteOwnPost } from './deleteOwnPost.js';
import { getStoryExpiry } from './getStoryExpiry.js';
import { recountReactions } from './recountReactions.js';

export const feed = {
  commands: { deleteOwnPost, getStoryExpiry },
  jobs: { deleteExpiredStories },
  triggers: { recountReactions },
};
