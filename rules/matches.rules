// Every write goes through the `matches` callable.
match /matches/{matchId} {
  allow read: if isSignedIn() && request.auth.uid in resource.data.playerIds;
  // A disputed match holds the reason of the dispute, which is for its players alone.
  allow read: if isSignedIn() && resource.data.isPublic == true && resource.data.state != 'disputed';
}
