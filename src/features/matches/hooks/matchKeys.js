export const matchKeys = {
  detail: (matchId) => ['matches', 'detail', matchId],
  active: (pageSize) => ['matches', 'active', pageSize],
  allOpen: ['matches', 'open'],
  open: ({ region, level }) => ['matches', 'open', region, level],
};
