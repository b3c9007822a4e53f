match /tournaments/{tournamentId} {
  allow read: if isSignedIn();
}

match /tournamentCatalog/manifest {
  allow get: if isSignedIn();
}

match /tournamentCatalogShards/{shardId} {
  allow read: if isSignedIn();
}
