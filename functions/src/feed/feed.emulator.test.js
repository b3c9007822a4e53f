import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayers } from '../../testing/players.js';
import { createPost } from '../../testing/posts.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { deleteExpiredStories } from './deleteExpiredStories.js';
import { setMediaBaseUrl } from './mediaBaseUrl.js';
import { recountReactions } from './recountReactions.js';

let context;
let author;
let other;

beforeEach(async () => {
  context = createIsolatedContext({ mediaRemover: { remove: jest.fn() } });
  [author, other] = await createPlayers(2, {}, context);
});

const readPost = (post) => readDocument(`posts/${post.id}`, context);

function createPhotoPost(fields) {
  const mediaUrl = `https://media.example.com/${author.id}/photo`;
  return createPost({ uploaderId: author.id, mediaUrl, mediaType: 'photo', ...fields }, context);
}

async function addReaction(post, userId, emoji) {
  const reaction = { postId: post.id, userId, emoji };
  await writeDocument(`reactions/${post.id}_${userId}`, reaction, context);
  return reaction;
}

describe('deleteOwnPost', () => {
  const deleteAs = (player, post) =>
    runCommandAs(context, player, 'feed', 'deleteOwnPost', { postId: post.id });

  test('removes the post and its reactions', async () => {
    const post = await createPhotoPost();
    await addReaction(post, other.id, 'fire');
    await deleteAs(author, post);
    expect(await readPost(post)).toBeNull();
    expect(await readDocument(`reactions/${post.id}_${other.id}`, context)).toBeNull();
  });

  test('removes the media once when it is repeated', async () => {
    const post = await createPhotoPost();
    await deleteAs(author, post);
    await deleteAs(author, post);
    expect(context.mediaRemover.remove.mock.calls).toEqual([[post.mediaUrl]]);
  });

  test("leaves another player's file, even if the post names it", async () => {
    const post = await createPhotoPost({ mediaUrl: `https://media.example.com/${other.id}/photo` });
    await deleteAs(author, post);
    expect(context.mediaRemover.remove).not.toHaveBeenCalled();
  });

  test('keeps the post when its media cannot be removed', async () => {
    const post = await createPhotoPost();
    context.mediaRemover.remove.mockRejectedValue(new Error('Store unavailable'));
    await expect(deleteAs(author, post)).rejects.toThrow('Store unavailable');
    expect(await readPost(post)).not.toBeNull();
  });

  test('works without a media remover', async () => {
    const post = await createPhotoPost();
    delete context.mediaRemover;
    await deleteAs(author, post);
    expect(await readPost(post)).toBeNull();
  });

  test('refuses another player', async () => {
    await expect(deleteAs(other, await createPhotoPost())).toBeRefusedWith('forbidden');
  });

  describe("for a club's post", () => {
    async function createClubPost() {
      await writeDocument('clubs/club', { managerIds: [other.id] }, context);
      return createPhotoPost({ authorType: 'club', authorId: 'club' });
    }

    test('accepts any current manager', async () => {
      const post = await createClubPost();
      await deleteAs(other, post);
      expect(await readPost(post)).toBeNull();
    });

    test('refuses the former manager who uploaded it', async () => {
      await expect(deleteAs(author, await createClubPost())).toBeRefusedWith('forbidden');
    });
  });
});

describe('stories', () => {
  const createStory = () =>
    createPhotoPost({ kind: 'story', expiresAt: context.currentTime + DAY_MS });
  const runJobAfter = (delayMs) =>
    deleteExpiredStories.handler({ ...context, currentTime: context.currentTime + delayMs });

  test("expire 24 hours after the server's time", async () => {
    const expiresAt = await runCommandAs(context, author, 'feed', 'getStoryExpiry', {});
    expect(expiresAt).toBe(context.currentTime + DAY_MS);
  });

  test('are deleted with their media after 25 hours', async () => {
    const story = await createStory();
    await runJobAfter(25 * HOUR_MS);
    expect(await readPost(story)).toBeNull();
    expect(context.mediaRemover.remove).toHaveBeenCalledWith(story.mediaUrl);
  });

  test('remain after 23 hours', async () => {
    const story = await createStory();
    await runJobAfter(23 * HOUR_MS);
    expect(await readPost(story)).not.toBeNull();
  });

  test('are the only kind that expires', async () => {
    const post = await createPhotoPost();
    await runJobAfter(400 * DAY_MS);
    expect(await readPost(post)).not.toBeNull();
  });
});

describe('recountReactions', () => {
  test('counts each reaction once when events repeat and overlap', async () => {
    const post = await createPhotoPost();
    const first = await addReaction(post, author.id, 'fire');
    const second = await addReaction(post, other.id, 'fire');
    await Promise.all([second, first].map((event) => recountReactions.handler(context, event)));
    await recountReactions.handler(context, first);
    expect((await readPost(post)).reactionCounts).toEqual({ fire: 2, clap: 0, laugh: 0, wow: 0 });
  });

  test('ignores a late event about a replaced emoji', async () => {
    const post = await createPhotoPost();
    const lateEvent = await addReaction(post, other.id, 'fire');
    await addReaction(post, other.id, 'wow');
    await recountReactions.handler(context, lateEvent);
    expect((await readPost(post)).reactionCounts).toMatchObject({ fire: 0, wow: 1 });
  });

  test('does not recreate a deleted post', async () => {
    await recountReactions.handler(context, { postId: 'deleted' });
    expect(await readPost({ id: 'deleted' })).toBeNull();
  });
});

test.each(['http://media.example.com', 'https://media.example.com/', 'https://a.test?b=c'])(
  'the media base URL %s is refused',
  (baseUrl) => expect(setMediaBaseUrl(context, baseUrl)).toBeRefusedWith('invalidInput'),
);
