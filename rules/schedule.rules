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
