match /users/{userId} {
  function isOnGrid(degrees, maximum) {
    return isNumberBetween(degrees, -maximum, maximum)
      && math.abs(degrees * 50.0 - math.round(degrees * 50.0)) < 0.000001;
  }

  function hasValidLocation(user) {
    return (user.lat == null && user.lng == null && user.geohash == null)
      || (isOnGrid(user.lat, 90) && isOnGrid(user.lng, 180) && isText(user.geohash, 6, 6));
  }

  function hasValidHomeClub(user) {
    return isUnchanged('homeClubId') || user.homeClubId == null
      || (isId(user.homeClubId) && getData('clubs', user.homeClubId).isArchived == false);
  }

  function isValidProfile(user) {
    return isText(user.displayName, 2, 30)
      && isSearchPrefixList(user.searchPrefixes)
      && (isUnchanged('avatarUrl') || user.avatarUrl == null || isOwnMediaUrl(user.avatarUrl))
      && isNumberBetween(user.level, 1, 7) && user.level * 2.0 == math.round(user.level * 2.0)
      && user.side in ['left', 'right', 'both']
      && isRegion(user.region)
      && hasValidHomeClub(user)
      && hasValidLocation(user);
  }

  allow read: if isSignedIn();
  allow update: if isActiveOwner(userId)
    && changesOnly([
      'displayName', 'searchPrefixes', 'avatarUrl', 'level', 'side', 'region', 'homeClubId',
      'lat', 'lng', 'geohash'
    ])
    && isValidProfile(request.resource.data);
}

match /relations/{userId} {
  allow get: if isCaller(userId);
}

match /follows/{followId} {
  allow read: if isSignedIn();
}
