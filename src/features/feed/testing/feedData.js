import { createPostFields } from '@rebond/functions/domain/feed/posts';
import { createAuthorChunks } from '@rebond/functions/domain/feed/timeline';
import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { DAY_MS } from '@rebond/functions/domain/time';
import { buildPlayer } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { feedKeys } from '../hooks/feedKeys';

const RELATIONS = { ...EMPTY_RELATIONS, followedUserIds: ['leo'] };

const AUTHOR_CHUNKS = createAuthorChunks('camille', RELATIONS);

export function buildPost({ id = 'post', createdAt = Date.now(), ...fields } = {}) {
  return { ...createPostFields({ uploaderId: 'leo', caption: id }), id, createdAt, ...fields };
}

export function buildStory(fields) {
  return buildPost({ kind: 'story', expiresAt: Date.now() + DAY_MS, ...fields });
}

/** The `cachedData` of Camille, who follows Léo. */
export function buildFeedCache({ posts = [], stories = [] }) {
  const page = { items: posts, nextCursor: null };
  return [
    [playerKeys.relations, RELATIONS],
    [playerKeys.detail('leo'), buildPlayer({ id: 'leo', displayName: 'Léo Bernard' })],
    [feedKeys.livePage(AUTHOR_CHUNKS), page],
    [feedKeys.pages(AUTHOR_CHUNKS), { pages: [page], pageParams: [null] }],
    [feedKeys.stories(AUTHOR_CHUNKS), stories],
  ];
}
