import { expiredStoriesQuery } from '../../domain/queries/feed.js';
import { processEachDocument } from '../shared/documents.js';
import { deletePost } from './deletePost.js';

export const deleteExpiredStories = {
  schedule: 'every 5 minutes',
  handler(context) {
    const { db, currentTime } = context;
    return processEachDocument(db, expiredStoriesQuery, { currentTime }, (story) =>
      deletePost(context, story),
    );
  },
};
