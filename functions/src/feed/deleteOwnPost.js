import { object } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { canDeletePost } from '../../domain/feed/posts.js';
import { idSchema } from '../../domain/schemas.js';
import { getDocument } from '../shared/documents.js';
import { deletePost } from './deletePost.js';

export const deleteOwnPost = {
  schema: object({ postId: idSchema.required() }),
  async handler(context, { postId }) {
    const { db, callerId } = context;
    const post = await getDocument(db, db.doc(`posts/${postId}`));
    if (!post) {
      return;
    }
    const club =
      post.authorType === 'club' ? await getDocument(db, db.doc(`clubs/${post.authorId}`)) : null;
    if (!canDeletePost(post, callerId, club)) {
      throw new AppError('forbidden', `Not the author: postId=${postId}, callerId=${callerId}`);
    }
    await deletePost(context, post);
  },
};
