// The app's own feed requests, against the rules and the functions.
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/deployment.js';
import { createAuthorChunks } from '../../domain/feed/timeline.js';
import { EMPTY_RELATIONS } from '../../domain/profile.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createId, readDocument } from '../../testing/emulator.js';
import { createPosts } from '../../testing/posts.js';
import { waitUntil } from '../../testing/waitUntil.js';
import {
  createPost,
  fetchPostPage,
  watchFirstPostPage,
} from '../../../src/features/feed/api/posts.js';
import { saveReaction } from '../../../src/features/feed/api/reactions.js';

const getIds = (posts) => posts.map(({ id }) => id);

let player;

beforeEach(async () => {
  const client = await createSignedInPlayer();
  player = { ...client, functions: getFunctions(client.firestore.app, FUNCTIONS_REGION) };
});

function getAuthorChunks(relations) {
  return createAuthorChunks(player.id, { ...EMPTY_RELATIONS, ...relations });
}

/** Reads the feed as Home does: the first page from listeners, and the others by cursor. */
async function readFeedPages(authorChunks) {
  let close;
  const firstPage = await new Promise((resolve, reject) => {
    close = watchFirstPostPage(player, authorChunks)(resolve, reject);
  });
  close();
  const pages = [firstPage];
  while (pages.at(-1).nextCursor) {
    pages.push(await fetchPostPage(player, authorChunks, pages.at(-1).nextCursor));
  }
  return pages.map((page) => page.items);
}

test.each([1, 31, 300])('the feed is complete and ordered with %i follows', async (followCount) => {
  const followedUserIds = Array.from({ length: followCount }, () => createId('author'));
  // Every query of 30 authors has posts, one author fills more than a page, and each creation time
  // is shared across a page boundary.
  const activeUserIds = followedUserIds.filter((_userId, index) => index % 10 === 0);
  const uploaderIds = [...activeUserIds, player.id, ...Array(45).fill(followedUserIds.at(-1))];
  const idPrefix = createId('post');
  const posts = await createPosts(
    uploaderIds.map((uploaderId, index) => ({
      id: `${idPrefix}-${999 - index}`,
      uploaderId,
      createdAt: DAY_MS - (index % 7),
    })),
  );
  const expectedPosts = posts.toSorted((left, right) => right.createdAt - left.createdAt);

  const pages = await readFeedPages(getAuthorChunks({ followedUserIds }));
  expect(pages[0]).toHaveLength(20);
  expect(getIds(pages.flat())).toEqual(getIds(expectedPosts));
});

test("the feed has followed clubs' posts, but no story and no stranger's post", async () => {
  const [clubId, strangerId] = [createId('club'), createId('stranger')];
  const [clubPost] = await createPosts([
    { uploaderId: strangerId, authorType: 'club', authorId: clubId },
    { uploaderId: strangerId },
    { uploaderId: player.id, kind: 'story', expiresAt: Date.now() + DAY_MS },
  ]);
  const pages = await readFeedPages(getAuthorChunks({ followedClubIds: [clubId] }));
  expect(getIds(pages.flat())).toEqual([clubPost.id]);
});

test('a repeated publication leaves the first post as it is', async () => {
  const draft = { id: createId('post'), uploaderId: player.id, caption: 'Vamos' };
  await createPost(player, draft);
  const firstPost = await readDocument(`posts/${draft.id}`);
  await createPost(player, draft);
  expect((await readFeedPages(getAuthorChunks())).flat()).toEqual([firstPost]);
});

test("a story's expiry ignores the phone's clock", async () => {
  const draft = { id: createId('post'), uploaderId: player.id, kind: 'story', caption: 'Vamos' };
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - 3 * DAY_MS);
  await createPost(player, draft).finally(() => clock.mockRestore());
  const { createdAt, expiresAt } = await readDocument(`posts/${draft.id}`);
  expect(Math.abs(createdAt + DAY_MS - expiresAt)).toBeLessThan(10 * MINUTE_MS);
});

test('a reaction reaches the counters of its post', async () => {
  const [post] = await createPosts([{ uploaderId: createId('author') }]);
  await saveReaction(player, { postId: post.id, userId: player.id, emoji: 'clap' });
  await waitUntil(async () => (await readDocument(`posts/${post.id}`)).recountedAt);
  expect((await readDocument(`posts/${post.id}`)).reactionCounts.clap).toBe(1);
});
