import { followersQuery, followingQuery } from '@rebond/functions/domain/queries/follows';
import { fetchPage } from '../../../api/firestore';

/** `listName` is 'followers' or 'following'. Items are `{ id, type: 'user'|'club' }`. */
export async function fetchFollowsPage(firebase, { userId, listName }, cursor) {
  if (listName === 'followers') {
    const parameters = { targetType: 'user', targetId: userId };
    const page = await fetchPage(firebase, followersQuery, parameters, { cursor });
    return { ...page, items: page.items.map((item) => ({ id: item.followerId, type: 'user' })) };
  }
  const page = await fetchPage(firebase, followingQuery, { followerId: userId }, { cursor });
  return {
    ...page,
    items: page.items.map((item) => ({ id: item.targetId, type: item.targetType })),
  };
}
