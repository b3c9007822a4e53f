import { countRecord } from './totals.js';

/**
 * Groups match records, newest first, into `{ month, records, totals }`. When `hasMore` is set,
 * the last month may continue on the next page, so its `totals` are null.
 */
export function groupRecordsByMonth(records, hasMore) {
  const months = [...new Set(records.map(({ month }) => month))];
  return months.map((month, index) => {
    const monthRecords = records.filter((record) => record.month === month);
    const isComplete = !hasMore || index < months.length - 1;
    return { month, records: monthRecords, totals: isComplete ? countRecord(monthRecords) : null };
  });
}
