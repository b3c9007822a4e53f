match /clubs/{clubId} {
  function isValidClub(club) {
    return isText(club.name, 2, 50)
      && isSearchPrefixList(club.searchPrefixes)
      && isText(club.address, 5, 120)
      && isRegion(club.region)
      && club.courts is int && isNumberBetween(club.courts, 1, 60)
      && isNumberBetween(club.lat, -90, 90) && isNumberBetween(club.lng, -180, 180)
      && isText(club.geohash, 6, 6);
  }

  allow read: if isSignedIn();
  // Creation, images and managers go through the `clubs` callable.
  allow update: if isClubManager(clubId)
    && resource.data.isArchived == false
    && changesOnly(['name', 'searchPrefixes', 'address', 'region', 'courts', 'lat', 'lng', 'geohash'])
    // A verified club could otherwise take the name of another one.
    && (resource.data.isVerified == false || isUnchanged('name'))
    && isValidClub(request.resource.data);
}

match /organizerRequests/{userId} {
  allow get: if isCaller(userId);
}
