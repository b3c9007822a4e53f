rules_version = '2';

// Generated from rules/*.rules by `npm run generate:firestore`. What is not allowed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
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
    // It starts with the media store's base URL, since every phone that shows it contacts its host.
    function isOwnMediaUrl(value) {
      let prefix = getData('configuration', 'media').baseUrl + '/';
      return isText(value, 1, 500)
        && value[0:prefix.size()] == prefix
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

    // The `startLiveSession` command creates a session. Its host then writes it directly.
    match /liveSessions/{matchId} {
      function isWritableByCaller(storedSession) {
        return isActiveOwner(storedSession.hostId)
          && (storedSession.state == 'live' || storedSession.endReason == 'timeout');
      }

      function isGameCount(value) {
        return value is int && value >= 0 && value <= 7;
      }

      function isSetOrAbsent(sets, index) {
        return sets.size() <= index || (
          sets[index].keys().hasOnly(['a', 'b']) && isGameCount(sets[index].a) && isGameCount(sets[index].b)
        );
      }

      function hasValidSets(session) {
        let sets = session.setScores;
        return session.currentSet in [1, 2, 3] && sets is list && sets.size() <= 3
          && isSetOrAbsent(sets, 0) && isSetOrAbsent(sets, 1) && isSetOrAbsent(sets, 2);
      }

      // A delayed write has an older revision, and a replay changes no point.
      function hasValidPoints(session) {
        return session.revision is int
          && (session.revision > resource.data.revision
            || (isUnchanged('revision') && isUnchanged('pointLog')))
          && session.pointLog.size() <= 1000 && session.pointLog.matches('[AB]*')
          && isGameCount(session.scoreA) && isGameCount(session.scoreB);
      }

      function isEndedByHost(session) {
        return session.state == 'ended' && session.endReason == 'host' && session.endedAt == request.time;
      }

      function isSetUpdateOrEnd(session) {
        let scoreKeys = ['revision', 'pointLog', 'scoreA', 'scoreB', 'currentSet', 'setScores'];
        return hasValidPoints(session) && hasValidSets(session) && (changesOnly(scoreKeys)
          || (changesOnly(scoreKeys.concat(['state', 'endReason', 'endedAt'])) && isEndedByHost(session)));
      }

      function isBeingPlayed(hostedMatch) {
        return hostedMatch.state in ['ready', 'in_progress'] && request.auth.uid in hostedMatch.playerIds;
      }

      // A heartbeat also reopens a session that timed out.
      function isHeartbeat(session) {
        return changesOnly(['heartbeatAt', 'hasVideo', 'state', 'endReason', 'endedAt'])
          && session.heartbeatAt == request.time && session.hasVideo is bool
          && session.state == 'live' && session.endReason == null && session.endedAt == null
          && isBeingPlayed(getData('matches', matchId));
      }

      allow read: if isSignedIn();
      // Every write names its `broadcastId`, which cannot change, so a replaced phone is refused.
      // Viewers wait for this check, so a point within a set has its own short branch.
      allow update: if changesOnly(['revision', 'pointLog', 'scoreA', 'scoreB'])
        ? isWritableByCaller(resource.data) && hasValidPoints(request.resource.data)
        : isWritableByCaller(resource.data)
          && (isSetUpdateOrEnd(request.resource.data) || isHeartbeat(request.resource.data));

      match /counters/viewers {
        allow get: if isSignedIn();
      }
    }

    // These rules do not read the session, so a viewer's write never waits for the host's.
    match /liveViewers/{userId} {
      allow create, update: if isActiveOwner(userId)
        && hasExactKeys(['matchId', 'seenAt'])
        && isId(request.resource.data.matchId)
        && request.resource.data.seenAt == request.time;
      allow delete: if isActiveOwner(userId);
    }

    // Every write goes through the `matches` callable.
    match /matches/{matchId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.playerIds;
      // A disputed match holds the reason of the dispute, which is for its players alone.
      allow read: if isSignedIn() && resource.data.isPublic == true && resource.data.state != 'disputed';
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.userId);
      allow update: if isActiveOwner(resource.data.userId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /settings/{userId} {
      function isValidSettings(settings) {
        return hasExactKeys(['language', 'mutedCategories'])
          && settings.language in ['fr', 'en']
          && settings.mutedCategories is list
          && settings.mutedCategories.size() == settings.mutedCategories.toSet().size()
          && settings.mutedCategories.hasOnly([
            'invitations', 'results', 'tournaments', 'followers', 'live', 'clubs'
          ]);
      }

      allow get: if isCaller(userId);
      allow update: if isActiveOwner(userId) && isValidSettings(request.resource.data);
    }

    match /deviceTokens/{deviceTokenId} {
      function isValidRegistration(device) {
        return hasExactKeys(['userId', 'token', 'platform', 'registeredAt'])
          && isActiveOwner(device.userId)
          && deviceTokenId.matches(device.userId + '_.+')
          && isText(device.token, 1, 1000)
          && device.platform in ['android', 'ios']
          && device.registeredAt == request.time;
      }

      allow read, delete: if isCaller(resource.data.userId);
      allow create: if isValidRegistration(request.resource.data);
      allow update: if isUnchanged('userId') && isValidRegistration(request.resource.data);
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

    // Only the server writes points.

    match /pointsChanges/{changeId} {
      allow read: if isSignedIn();
    }

    match /rankingSnapshots/{snapshotId} {
      allow read: if isSignedIn();
    }

    // Only the server reads `reports` and `accountDeletions`.
    match /blocks/{blockId} {
      allow read: if isCaller(resource.data.blockerId);
    }

    match /scheduleEntries/{entryId} {
      function isCurrentSummary(summary, tournament) {
        let fields = ['name', 'status', 'startDate', 'endDate', 'startTime', 'venueText', 'city', 'region'];
        return summary.keys().toSet() == fields.toSet()
          && summary.diff(tournament).unchangedKeys() == fields.toSet();
      }

      // The tournament's local start, read as if it were UTC.
      function getNominalStart(tournament) {
        let date = tournament.startDate.split('-');
        let time = (tournament.startTime == null ? '09:00' : tournament.startTime).split(':');
        return timestamp.date(int(date[0]), int(date[1]), int(date[2]))
          + duration.time(int(time[0]), int(time[1]), 0, 0);
      }

      // Rules know no time zones; those of the regions are whole hours within 4 of UTC.
      function isHoursBeforeStart(remindAt, tournament, hourCount) {
        let offset = getNominalStart(tournament) - duration.value(hourCount, 'h') - remindAt;
        return math.abs(offset.seconds()) <= 4 * 3600 && offset.seconds() % 3600 == 0;
      }

      // The margin allows for a phone whose clock is behind.
      function isValidReminderTime(entry) {
        return entry.reminder != 'off'
          && entry.remindAt > request.time - duration.value(10, 'm')
          && (isHoursBeforeStart(entry.remindAt, entry.tournament, 1)
            || (entry.reminder == 'day' && isHoursBeforeStart(entry.remindAt, entry.tournament, 24)));
      }

      function isValidEntry(entry) {
        return hasExactKeys([
            'userId', 'tournamentId', 'tournament', 'endDate', 'reminder', 'remindAt', 'reminderSent'
          ])
          && isActiveOwner(entry.userId)
          && isId(entry.tournamentId)
          && entryId == entry.userId + '_' + entry.tournamentId
          && isCurrentSummary(entry.tournament, getData('tournaments', entry.tournamentId))
          && entry.tournament.status == 'scheduled'
          && entry.endDate == entry.tournament.endDate
          && entry.reminder in ['day', 'hour', 'off']
          && (entry.remindAt == null || isValidReminderTime(entry))
          && entry.reminderSent == false;
      }

      allow read: if isCaller(resource.data.userId);
      allow create: if isValidEntry(request.resource.data);
      allow update: if isUnchanged('userId') && isValidEntry(request.resource.data);
      // The id names the owner, so removing an entry that is already gone succeeds.
      allow delete: if isSignedIn() && entryId.matches(request.auth.uid + '_.+');
    }

    match /tournaments/{tournamentId} {
      allow read: if isSignedIn();
    }

    match /tournamentCatalog/manifest {
      allow get: if isSignedIn();
    }

    match /tournamentCatalogShards/{shardId} {
      allow read: if isSignedIn();
    }
  }
}
