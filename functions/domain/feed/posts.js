import { mixed, object, string } from 'yup';
import { createTextSchema, idSchema } from '../schemas.js';
import { DAY_MS } from '../time.js';

export const MAX_CAPTION_LENGTH = 500;
export const STORY_LIFETIME_MS = DAY_MS;

/** The kinds that each type of author publishes; the first is the default. */
export const POST_KINDS = {
  user: ['post', 'story'],
  club: ['announcement', 'news', 'photo', 'story'],
};

/** A club's photo needs a photo; any other kind needs a caption, a file or a match. */
export function hasRequiredContent({ kind, caption, file, matchId }) {
  return kind === 'photo'
    ? file?.mediaType === 'photo'
    : Boolean(caption.trim() || file || matchId);
}

export const postContentSchema = object({
  kind: string().required(),
  caption: createTextSchema({ maxLength: MAX_CAPTION_LENGTH }),
  matchId: idSchema.nullable(),
  file: mixed().nullable(),
});

/** Returns every field of a new `posts` document except `createdAt`. */
export function createPostFields({
  uploaderId,
  authorType = 'user',
  authorId = uploaderId,
  kind = POST_KINDS[authorType][0],
  caption = '',
  mediaUrl = null,
  mediaType = null,
  matchId = null,
  expiresAt = null,
}) {
  return {
    authorType,
    authorId,
    uploaderId,
    kind,
    caption,
    mediaUrl,
    mediaType,
    matchId,
    expiresAt,
    reactionCounts: {},
    recountedAt: null,
  };
}

/** `club` is the author's `clubs` document when the author is a club. */
export function canDeletePost({ authorType, authorId }, userId, club) {
  return authorType === 'user' ? authorId === userId : Boolean(club?.managerIds.includes(userId));
}
