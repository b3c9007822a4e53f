// Only the server writes points.

match /pointsChanges/{changeId} {
  allow read: if isSignedIn();
}

match /rankingSnapshots/{snapshotId} {
  allow read: if isSignedIn();
}
