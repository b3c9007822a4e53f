/** By target type: its collection, and the list of `relations` that holds the followed ids. */
export const FOLLOW_TARGETS = {
  user: { collection: 'users', relationsField: 'followedUserIds' },
  club: { collection: 'clubs', relationsField: 'followedClubIds' },
};

export function getFollowId({ followerId, targetType, targetId }) {
  return `${followerId}_${targetType}_${targetId}`;
}
