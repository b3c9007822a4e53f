import { writeDocuments } from '../../dev/demoData/writeDocuments.mjs';
import { createPostFields } from '../domain/feed/posts.js';
import { createId, sharedContext } from './emulator.js';

/** Writes posts. Each entry has the fields of `createPostFields`, plus `id` and `createdAt`. */
export async function createPosts(entries, { db, currentTime } = sharedContext) {
  const posts = entries.map(({ id = createId('post'), createdAt = currentTime, ...fields }) => ({
    ...createPostFields({ caption: 'Test post', ...fields }),
    id,
    createdAt,
  }));
  await writeDocuments(
    db,
    posts.map((post) => [`posts/${post.id}`, post]),
  );
  return posts;
}

export async function createPost(fields, context) {
  const [post] = await createPosts([fields], context);
  return post;
}
