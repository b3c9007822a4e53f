// Only the server reads `reports` and `accountDeletions`.
match /blocks/{blockId} {
  allow read: if isCaller(resource.data.blockerId);
}
