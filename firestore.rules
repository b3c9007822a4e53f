rules_version = '2';

// Generated from rules/*.rules by `npm run generate:firestore`. What is not allowed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /clubs/{clubId} {
      allow read: if isSignedIn();
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getData(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    // Rules do not see token revocation, so every write checks the caller's user document.
    function isActive() {
      return isSignedIn()
        && !getData('users', request.auth.uid).keys().hasAny(['deletedAt', 'suspendedAt']);
    }

    function isActiveOwner(userId) {
      return isCaller(userId) && isActive();
    }

    function isClubManager(clubId) {
      return isActive() && request.auth.uid in getData('clubs', clubId).managerIds;
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasOnly(keys) && request.resource.data.keys().hasAll(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isUnchanged(key) {
      return request.resource.data[key] == resource.data[key];
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isSearchPrefixList(value) {
      return value is list && value.size() <= 400 && value.join('').size() <= 3000;
    }

    // A media URL ends with `/<uploader id>/<file id>`, and the server removes no other uploader's file.
    function isOwnMediaUrl(value) {
      return isText(value, 1, 500)
        && value.matches('https?://[^?#%\\\\\\s]+/' + request.auth.uid + '/[A-Za-z0-9][A-Za-z0-9._-]*');
    }

    function isRegion(value) {
      return value in [
        'Auvergne-Rhône-Alpes', 'Bourgogne-Franche-Comté', 'Bretagne', 'Centre-Val de Loire', 'Corse',
        'Grand Est', 'Hauts-de-France', 'Île-de-France', 'Normandie', 'Nouvelle-Aquitaine', 'Occitanie',
        'Pays de la Loire', "Provence-Alpes-Côte d'Azur", 'Guadeloupe', 'Guyane', 'La Réunion',
        'Martinique', 'Mayotte'
      ];
    }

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
  }
}
