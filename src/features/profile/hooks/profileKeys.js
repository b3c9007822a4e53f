export const profileKeys = {
  partners: (search) => ['profile', 'partners', search],
  follows: (userId, listName) => ['profile', 'follows', userId, listName],
};
