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
