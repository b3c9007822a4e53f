export const playerKeys = {
  own: ['players', 'own'],
  relations: ['players', 'relations'],
  detail: (userId) => ['players', 'detail', userId],
  search: (queryText) => ['players', 'search', queryText],
};
