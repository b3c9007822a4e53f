import { groupRecordsByMonth } from '@rebond/functions/domain/history/monthGroups';
import { getPeriodBounds } from '@rebond/functions/domain/history/periods';
import { useMemo } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { useCurrentMonth } from './useCurrentMonth';
import { useMatchRecords } from './useMatchRecords';
import { useMonthsQuery } from './useStatistics';

/** `player` is `{ id, relation }`, `period` suits `getPeriodBounds`, and `venue` has a `venueKey`. */
export const NO_FILTERS = { isWin: null, player: null, period: null, venue: null };

export const RELATION_PARAMETERS = {
  any: 'otherPlayerId',
  together: 'partnerId',
  against: 'opponentId',
};

/**
 * The signed-in player's history under `filters`, as `{ month, records, totals }` groups. `totals`
 * counts every match of the month that passes the filters, and is null while that is unknown.
 */
export function useHistoryMonths({ isWin, player, period, venue }) {
  const { userId } = useAccount();
  const currentMonth = useCurrentMonth();
  const { query, items: records } = useMatchRecords(userId, {
    ...(isWin !== null && { isWin }),
    ...(player && { [RELATION_PARAMETERS[player.relation]]: player.id }),
    ...(period && getPeriodBounds(period, currentMonth)),
    ...(venue && { venueKey: venue.venueKey }),
  });

  // A period is made of whole months, so only the other filters change a month's totals.
  const needsStoredTotals = query.hasNextPage && isWin === null && !player && !venue;
  const { data: storedMonths } = useMonthsQuery(
    { userId, firstMonth: records[records.length - 1]?.month, monthCount: 1 },
    { enabled: needsStoredTotals },
  );
  const storedTotals = (needsStoredTotals && storedMonths?.[0]) || null;

  const months = useMemo(
    () =>
      groupRecordsByMonth(records, query.hasNextPage).map((group) => ({
        ...group,
        totals: group.totals ?? storedTotals,
      })),
    [records, query.hasNextPage, storedTotals],
  );
  return { query, months };
}
