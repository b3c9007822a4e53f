import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createPostFields } from '../functions/domain/feed/posts.js';
import { EMPTY_RELATIONS } from '../functions/domain/profile.js';
import { DAY_MS, HOUR_MS } from '../functions/domain/time.js';
import { encodeTimes } from '../functions/domain/timeFields.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getReferenceAs } = useRulesEnvironment();

const OWN_PHOTO = { mediaUrl: 'https://media.example.com/owner/photo', mediaType: 'photo' };
const CLUB_NEWS = { authorType: 'club', authorId: 'club', kind: 'news' };

function buildPost(uploaderId, fields) {
  return { ...createPostFields({ uploaderId, caption: 'Vamos' }), createdAt: 1, ...fields };
}

describe('posts', () => {
  function createPostAs(userId, fields, postId = 'new') {
    const post = buildPost(userId, { createdAt: serverTimestamp(), ...fields });
    return setDoc(getReferenceAs(userId, `posts/${postId}`), encodeTimes(post));
  }
  const createStory = (lifetimeMs) =>
    createPostAs('owner', { kind: 'story', expiresAt: Date.now() + lifetimeMs });

  beforeEach(() =>
    seed({
      'posts/existing': buildPost('owner'),
      'clubs/club': { managerIds: ['owner'], isArchived: false },
      'clubs/archived': { managerIds: ['owner'], isArchived: true },
      'matches/validated': { state: 'validated', playerIds: ['owner'] },
      'matches/pending': { state: 'pending_validation', playerIds: ['owner'] },
      'matches/foreign': { state: 'validated', playerIds: ['other'] },
    }),
  );

  test('a player reads a post', () =>
    assertSucceeds(getDoc(getReferenceAs('other', 'posts/existing'))));

  test('a signed-out client reads no post', () =>
    assertFails(getDoc(getReferenceAs(null, 'posts/existing'))));

  test.each([
    ['text', {}],
    ['500 characters', { caption: 'é'.repeat(500) }],
    ['250 emoji', { caption: '🔥'.repeat(250) }],
    ['a photo alone', { ...OWN_PHOTO, caption: '' }],
    ['their result alone', { matchId: 'validated', caption: '' }],
    ['news of their club', CLUB_NEWS],
    ['a photo of their club', { ...CLUB_NEWS, ...OWN_PHOTO, kind: 'photo' }],
  ])('a player posts %s', (_name, fields) => assertSucceeds(createPostAs('owner', fields)));

  test.each([
    ['as another player', { authorId: 'other' }],
    ['with another uploader', { uploaderId: 'other' }],
    ['another host', { ...OWN_PHOTO, mediaUrl: 'https://media.example.com.test/owner/photo' }],
    ["another's media", { ...OWN_PHOTO, mediaUrl: 'https://media.example.com/other/photo' }],
    ['nothing', { caption: '  ' }],
    ['501 characters', { caption: 'a'.repeat(501) }],
    ['an unvalidated match', { matchId: 'pending' }],
    ["another's match", { matchId: 'foreign' }],
    ['a kind reserved for clubs', { kind: 'announcement' }],
    ['a club photo without a photo', { ...CLUB_NEWS, kind: 'photo' }],
    ['as an archived club', { ...CLUB_NEWS, authorId: 'archived' }],
    ['with reaction counts', { reactionCounts: { fire: 99 } }],
    ['with a chosen creation time', { createdAt: 1 }],
    ['a story without an expiry', { kind: 'story' }],
    ['an unknown field', { isPinned: true }],
  ])('a player cannot post %s', (_name, fields) => assertFails(createPostAs('owner', fields)));

  test('a player who is not its manager cannot post as a club', () =>
    assertFails(createPostAs('other', CLUB_NEWS)));

  test.each(['suspended', 'deleted'])('a %s account cannot post', (userId) =>
    assertFails(createPostAs(userId)),
  );

  test('a story lasts 24 hours', () => assertSucceeds(createStory(DAY_MS)));

  test.each([23, 25])('a story cannot last %i hours', (hourCount) =>
    assertFails(createStory(hourCount * HOUR_MS)),
  );

  test('a post cannot replace an existing one', () =>
    assertFails(createPostAs('other', {}, 'existing')));

  test('the author cannot change the counters', () =>
    assertFails(
      updateDoc(getReferenceAs('owner', 'posts/existing'), { 'reactionCounts.fire': 9 }),
    ));

  test('the author cannot delete a post without the command', () =>
    assertFails(deleteDoc(getReferenceAs('owner', 'posts/existing'))));
});

describe('reactions', () => {
  const EXISTING_PATH = 'reactions/liked_owner';

  function reactAs(callerId, fields, reactionId) {
    const reaction = { postId: 'post', userId: callerId, emoji: 'fire', ...fields };
    const path = `reactions/${reactionId ?? `${reaction.postId}_${reaction.userId}`}`;
    return setDoc(getReferenceAs(callerId, path), reaction);
  }

  beforeEach(() =>
    seed({
      'posts/post': buildPost('other'),
      'posts/liked': buildPost('other'),
      'posts/expired': buildPost('other', { kind: 'story', expiresAt: 2 }),
      'posts/blocked': buildPost('blocker'),
      'relations/owner': { ...EMPTY_RELATIONS, hiddenUserIds: ['blocker'] },
      'relations/other': EMPTY_RELATIONS,
      'relations/suspended': EMPTY_RELATIONS,
      [EXISTING_PATH]: { postId: 'liked', userId: 'owner', emoji: 'clap' },
    }),
  );

  test('a player reacts', () => assertSucceeds(reactAs('owner')));

  test('a player replaces their reaction', () =>
    assertSucceeds(reactAs('owner', { postId: 'liked' })));

  test('a player removes their reaction', () =>
    assertSucceeds(deleteDoc(getReferenceAs('owner', EXISTING_PATH))));

  test('a player finds that they have not reacted', () =>
    assertSucceeds(getDoc(getReferenceAs('owner', 'reactions/post_owner'))));

  test.each([
    ['as another player', { userId: 'other' }],
    ['with another emoji', { emoji: 'heart' }],
    ['to a missing post', { postId: 'missing' }],
    ['to an expired story', { postId: 'expired' }],
    ['across a block', { postId: 'blocked' }],
  ])('a player cannot react %s', (_name, fields) => assertFails(reactAs('owner', fields)));

  test('a player cannot react twice under another id', () =>
    assertFails(reactAs('owner', {}, 'second_owner')));

  test('a suspended account cannot react', () => assertFails(reactAs('suspended')));

  test("a player cannot read another's reaction", () =>
    assertFails(getDoc(getReferenceAs('other', EXISTING_PATH))));

  test("a player cannot remove another's reaction", () =>
    assertFails(deleteDoc(getReferenceAs('other', EXISTING_PATH))));
});
