match /posts/{postId} {
  function hasValidAuthor(post) {
    return post.uploaderId == request.auth.uid && (
      (post.authorType == 'user' && isActiveOwner(post.authorId) && post.kind in ['post', 'story'])
      || (post.authorType == 'club' && isId(post.authorId) && isClubManager(post.authorId)
        && getData('clubs', post.authorId).isArchived == false
        && post.kind in ['announcement', 'news', 'photo', 'story'])
    );
  }

  function hasValidMedia(post) {
    return (post.kind != 'photo' || post.mediaType == 'photo') && (
      (post.mediaUrl == null && post.mediaType == null)
      || (isOwnMediaUrl(post.mediaUrl) && post.mediaType in ['photo', 'video'])
    );
  }

  function isOwnResult(linkedMatch) {
    return linkedMatch.state == 'validated' && request.auth.uid in linkedMatch.playerIds;
  }

  function hasValidMatch(post) {
    return post.matchId == null || (
      post.authorType == 'user' && isId(post.matchId) && isOwnResult(getData('matches', post.matchId))
    );
  }

  // The app adds 24 h to a server time that it requested just before the write.
  function hasValidExpiry(post) {
    return post.kind == 'story'
      ? post.expiresAt > request.time + duration.time(23, 50, 0, 0)
        && post.expiresAt <= request.time + duration.time(24, 0, 5, 0)
      : post.expiresAt == null;
  }

  function isValidNewPost(post) {
    return hasValidAuthor(post) && hasValidMedia(post) && hasValidMatch(post) && hasValidExpiry(post)
      && isText(post.caption, post.mediaUrl == null && post.matchId == null ? 1 : 0, 500)
      && post.reactionCounts == {} && post.recountedAt == null
      && post.createdAt == request.time;
  }

  allow read: if isSignedIn();
  // Deletion is the `deleteOwnPost` command, which also removes the reactions and the media.
  allow create: if isId(postId)
    && hasExactKeys([
      'authorType', 'authorId', 'uploaderId', 'kind', 'caption', 'mediaUrl', 'mediaType', 'matchId',
      'expiresAt', 'reactionCounts', 'recountedAt', 'createdAt'
    ])
    && isValidNewPost(request.resource.data);
}

match /reactions/{reactionId} {
  // The id decides ownership, because the document may not exist.
  function isOwnReactionId() {
    return isSignedIn() && reactionId.matches('.+_' + request.auth.uid);
  }

  function acceptsReaction(post) {
    return (post.expiresAt == null || post.expiresAt > request.time)
      && !(post.authorId in getData('relations', request.auth.uid).hiddenUserIds);
  }

  function isValidReaction(reaction) {
    return isActiveOwner(reaction.userId)
      && isId(reaction.postId)
      && reactionId == reaction.postId + '_' + reaction.userId
      && reaction.emoji in ['fire', 'clap', 'laugh', 'wow']
      && acceptsReaction(getData('posts', reaction.postId));
  }

  allow get: if isOwnReactionId();
  allow create, update: if hasExactKeys(['postId', 'userId', 'emoji'])
    && isValidReaction(request.resource.data);
  allow delete: if isOwnReactionId() && isActive();
}
