import { postReactionsQuery } from '../../domain/queries/feed.js';
import { iteratePages } from '../shared/documents.js';
import { removeMedia } from './removeMedia.js';

/** Deletes a `posts` document with its media and its reactions. Safe to repeat. */
export async function deletePost(context, post) {
  const { db } = context;
  // The post is the only record of the file, so it must outlive a failed removal.
  await removeMedia(context, post.mediaUrl, post.uploaderId);
  // The rules refuse new reactions once the post is gone.
  await db.doc(`posts/${post.id}`).delete();

  for await (const reactions of iteratePages(db, postReactionsQuery, { postId: post.id })) {
    const batch = db.batch();
    reactions.forEach((reaction) => batch.delete(db.doc(`reactions/${reaction.id}`)));
    await batch.commit();
  }
}
