// `documents` is a Map from a path to the fields of its document. A missing entry is an aggregate
// that counts no match yet.
import { addToMilestones, EMPTY_MILESTONES } from '../ranking/milestones.js';
import { resultPaths } from './resultPaths.js';
import { countStreaks, EMPTY_STREAKS, extendStreaks, isOutOfOrder } from './streaks.js';
import { addToRecord, addToScoreTotals, EMPTY_RECORD, EMPTY_SCORE_TOTALS } from './totals.js';

export const EMPTY_STATISTICS = {
  ...EMPTY_RECORD,
  ...EMPTY_SCORE_TOTALS,
  ...EMPTY_STREAKS,
  ...EMPTY_MILESTONES,
};

export const EMPTY_PAIR_STATISTICS = {
  matchCount: 0,
  together: EMPTY_RECORD,
  against: EMPTY_RECORD,
};

function getOutcome({ matchId, playedAt, isWin }) {
  return { matchId, playedAt, isWin };
}

export function getStatistics(documents, userId) {
  return documents.get(resultPaths.statistics({ userId })) ?? EMPTY_STATISTICS;
}

/** Returns the paths of the aggregates that count the match record `record`. */
export function listAggregatePaths(record) {
  const { userId, otherPlayerIds } = record;
  return [
    resultPaths.statistics(record),
    resultPaths.month(record),
    resultPaths.venue(record),
    ...otherPlayerIds.map((otherUserId) => resultPaths.pair({ userId, otherUserId })),
  ];
}

/** When true, adding `record` also needs every `monthStatistics` document of its player. */
export function needsStreakRecount(documents, record) {
  return isOutOfOrder(getStatistics(documents, record.userId), record);
}

function addToStreaks(documents, record) {
  const { userId } = record;
  if (!needsStreakRecount(documents, record)) {
    return extendStreaks(getStatistics(documents, userId), getOutcome(record));
  }
  const outcomes = [...documents.values()]
    .filter((document) => document?.outcomes && document.userId === userId)
    .flatMap((monthStatistics) => monthStatistics.outcomes);
  return countStreaks([...outcomes, getOutcome(record)]);
}

function addToStatistics(documents, record, change) {
  const { userId } = record;
  const statistics = getStatistics(documents, userId);
  return [
    resultPaths.statistics(record),
    {
      userId,
      ...addToRecord(statistics, record),
      ...addToScoreTotals(statistics, record),
      ...addToStreaks(documents, record),
      ...addToMilestones(statistics, change),
    },
  ];
}

function addToMonth(documents, record) {
  const { userId, month } = record;
  const path = resultPaths.month(record);
  const previous = documents.get(path) ?? { ...EMPTY_RECORD, outcomes: [] };
  const outcomes = [...previous.outcomes, getOutcome(record)];
  return [path, { userId, month, ...addToRecord(previous, record), outcomes }];
}

function addToVenue(documents, record) {
  const { userId, venueKey, venueText } = record;
  const path = resultPaths.venue(record);
  const previous = documents.get(path) ?? EMPTY_RECORD;
  return [path, { userId, venueKey, venueText, ...addToRecord(previous, record) }];
}

function addToPair(documents, record, otherUserId) {
  const { userId, partnerId } = record;
  const path = resultPaths.pair({ userId, otherUserId });
  const { matchCount, together, against } = documents.get(path) ?? EMPTY_PAIR_STATISTICS;
  const isPartner = otherUserId === partnerId;
  return [
    path,
    {
      userId,
      otherUserId,
      matchCount: matchCount + 1,
      together: isPartner ? addToRecord(together, record) : together,
      against: isPartner ? against : addToRecord(against, record),
    },
  ];
}

/** Returns the `[path, fields]` entries that add one player's `record` and `change` to `documents`. */
export function createPlayerEntries(documents, record, change) {
  return [
    [resultPaths.pointsChange(change), change],
    [resultPaths.matchRecord(record), record],
    addToStatistics(documents, record, change),
    addToMonth(documents, record),
    addToVenue(documents, record),
    ...record.otherPlayerIds.map((otherUserId) => addToPair(documents, record, otherUserId)),
  ];
}
