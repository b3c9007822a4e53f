// Validated results are public to players, and only the server writes them.

match /matchRecords/{recordId} {
  allow read: if isSignedIn();
}

match /statistics/{userId} {
  allow read: if isSignedIn();
}

match /monthStatistics/{statisticsId} {
  allow read: if isSignedIn();
}

match /pairStatistics/{statisticsId} {
  allow read: if isSignedIn();
}

match /venueStatistics/{statisticsId} {
  allow read: if isSignedIn();
}
