import { createPostFields } from '@rebond/functions/domain/feed/posts';
import { mergePostPages } from '@rebond/functions/domain/feed/timeline';
import { activeStoriesQuery, postsQuery } from '@rebond/functions/domain/queries/feed';
import { encodeTimes } from '@rebond/functions/domain/timeFields';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { callCommand } from '../../../api/callCommand';
import { fetchDocument, fetchDocuments, PAGE_SIZE, watchDocuments } from '../../../api/firestore';

const MAX_STORIES_PER_CHUNK = 100;

/** Combines `watches` into one that emits `merge(results)` once each of them has a result. */
function combineWatches(watches, merge) {
  return (onData, onError) => {
    const results = watches.map(() => null);
    const closeFunctions = watches.map((watch, index) =>
      watch((result) => {
        results[index] = result;
        if (results.every(Boolean)) {
          onData(merge(results));
        }
      }, onError),
    );
    return () => closeFunctions.forEach((close) => close());
  };
}

/** `authorChunks` is `[{ authorType, authorIds, kinds? }]`. Resolves `{ items, nextCursor }`. */
export async function fetchPostPage(firebase, authorChunks, cursor) {
  const pages = await Promise.all(
    authorChunks.map((chunk) =>
      fetchDocuments(firebase, postsQuery, { ...chunk, expiresAt: null }, { cursor }),
    ),
  );
  return mergePostPages(pages, PAGE_SIZE);
}

export function watchFirstPostPage(firebase, authorChunks) {
  const watches = authorChunks.map((chunk) =>
    watchDocuments(firebase, postsQuery, { ...chunk, expiresAt: null }),
  );
  return combineWatches(watches, (pages) => mergePostPages(pages, PAGE_SIZE));
}

export function watchStories(firebase, authorChunks) {
  const currentTime = Date.now();
  const options = { pageSize: MAX_STORIES_PER_CHUNK };
  const watches = authorChunks.map((chunk) =>
    watchDocuments(firebase, activeStoriesQuery, { ...chunk, currentTime }, options),
  );
  return combineWatches(watches, (results) => results.flat());
}

export function fetchPost(firebase, postId) {
  return fetchDocument(firebase, `posts/${postId}`);
}

/** Does nothing if `posts/<id>` exists, so a retry after a lost response never posts twice. */
export async function createPost(firebase, { id, ...fields }) {
  const expiresAt =
    fields.kind === 'story' ? await callCommand(firebase, 'feed', 'getStoryExpiry', {}) : null;
  const post = encodeTimes(createPostFields({ ...fields, expiresAt }));
  const reference = doc(firebase.firestore, `posts/${id}`);

  await runTransaction(firebase.firestore, async (transaction) => {
    if (!(await transaction.get(reference)).exists()) {
      transaction.set(reference, { ...post, createdAt: serverTimestamp() });
    }
  });
}

export function deletePost(firebase, postId) {
  return callCommand(firebase, 'feed', 'deleteOwnPost', { postId });
}
