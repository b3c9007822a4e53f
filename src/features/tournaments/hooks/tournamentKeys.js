export const tournamentKeys = {
  all: ['tournaments'],
  catalog: ['tournaments', 'catalog'],
  list: (parameters) => ['tournaments', 'list', parameters],
  club: (clubId) => ['tournaments', 'club', clubId],
  // Outside `all`: invalidating the catalog keeps the shards that it already has.
  shards: ['tournamentShards'],
};
