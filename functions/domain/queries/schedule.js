export const playerScheduleQuery = {
  collection: 'scheduleEntries',
  filters: { userId: ['userId', '=='] },
  orderBy: [['endDate', 'desc']],
};

export const tournamentEntriesQuery = {
  collection: 'scheduleEntries',
  filters: { tournamentId: ['tournamentId', '=='] },
};

export const dueRemindersQuery = {
  collection: 'scheduleEntries',
  filters: { reminderSent: ['reminderSent', '=='], currentTime: ['remindAt', '<='] },
  orderBy: [['remindAt', 'asc']],
};
