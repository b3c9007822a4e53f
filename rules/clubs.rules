match /clubs/{clubId} {
  allow read: if isSignedIn();
}
