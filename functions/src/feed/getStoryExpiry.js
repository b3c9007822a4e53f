import { object } from 'yup';
import { STORY_LIFETIME_MS } from '../../domain/feed/posts.js';

/** Returns the `expiresAt` of a story published now, independently of the phone's clock. */
export const getStoryExpiry = {
  schema: object({}),
  handler: ({ currentTime }) => currentTime + STORY_LIFETIME_MS,
};
