/**
 * Returns the rows of the list: tournaments, and rows with a `rowType`. `startedTournaments` fold
 * under one toggle row, and the others get a heading per start date when `hasDayHeadings` is set.
 */
export function createListRows({
  startedTournaments,
  upcomingTournaments,
  isExpanded,
  hasDayHeadings,
}) {
  let rows = [];
  if (startedTournaments.length > 0) {
    rows = [{ id: 'row:started', rowType: 'toggle' }, ...(isExpanded ? startedTournaments : [])];
  }
  let previousDate;
  for (const tournament of upcomingTournaments) {
    if (hasDayHeadings && tournament.startDate !== previousDate) {
      previousDate = tournament.startDate;
      rows.push({ id: `row:${previousDate}`, rowType: 'heading', date: previousDate });
    }
    rows.push(tournament);
  }
  return rows;
}
