export const liveKeys = {
  session: (matchId) => ['live', 'session', matchId],
  byHosts: (hostIds) => ['live', 'hosts', hostIds],
  viewerCount: (matchId) => ['live', 'viewerCount', matchId],
};
