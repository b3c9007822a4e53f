export const followersQuery = {
  collection: 'follows',
  filters: { targetType: ['targetType', '=='], targetId: ['targetId', '=='] },
  orderBy: [['createdAt', 'desc']],
};

export const followingQuery = {
  collection: 'follows',
  filters: { followerId: ['followerId', '=='] },
  orderBy: [['createdAt', 'desc']],
};
