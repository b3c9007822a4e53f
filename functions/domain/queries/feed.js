const AUTHOR_FILTERS = { authorType: ['authorType', '=='], authorIds: ['authorId', 'in'] };

/** Pass a null `expiresAt`, which selects every kind but stories. */
export const postsQuery = {
  collection: 'posts',
  filters: { ...AUTHOR_FILTERS, expiresAt: ['expiresAt', '=='] },
  optionalFilters: { kinds: ['kind', 'in'] },
  orderBy: [['createdAt', 'desc']],
};

export const activeStoriesQuery = {
  collection: 'posts',
  filters: { ...AUTHOR_FILTERS, currentTime: ['expiresAt', '>'] },
  orderBy: [['expiresAt', 'desc']],
};

export const expiredStoriesQuery = {
  collection: 'posts',
  filters: { currentTime: ['expiresAt', '<='] },
  orderBy: [['expiresAt', 'asc']],
};

export const postReactionsQuery = {
  collection: 'reactions',
  filters: { postId: ['postId', '=='] },
  optionalFilters: { emoji: ['emoji', '=='] },
};
