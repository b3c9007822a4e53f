import { EMPTY_PAIR_STATISTICS } from '@rebond/functions/domain/history/aggregates';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildResults, LOSS, WIN } from '../../testing/buildResults';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { MatchHistory } from './components/MatchHistory';
import { PlayerRecord } from './components/PlayerRecord';
import { historyKeys } from './hooks/historyKeys';
import { HeadToHeadScreen } from './screens/HeadToHeadScreen';
import { StatisticsScreen } from './screens/StatisticsScreen';

const MAY = Date.UTC(2025, 4, 10);
const JUNE = Date.UTC(2025, 5, 10);
const results = buildResults([
  { ...WIN, scheduledAt: MAY },
  { ...WIN, scheduledAt: MAY + 1 },
  { ...LOSS, scheduledAt: JUNE },
  { ...WIN, scheduledAt: JUNE + 1 },
]);
const records = results.listOwn('matchRecords').reverse();
const wonRecords = records.filter(({ isWin }) => isWin);
const statisticsEntry = [historyKeys.statistics('camille'), results.statistics];

function createRecordsEntry(filters, items, { nextCursor = null } = {}) {
  const data = { pages: [{ items, nextCursor }], pageParams: [null] };
  return [historyKeys.records('camille', filters), data];
}

function render(element, cachedData, options) {
  return renderWithProviders(element, {
    player: results.player,
    cachedData: [...results.playerEntries, statisticsEntry, ...cachedData],
    ...options,
  });
}

describe('MatchHistory', () => {
  const mayEntry = [
    historyKeys.months({ userId: 'camille', firstMonth: '2025-05', monthCount: 1 }),
    [results.documents.get('monthStatistics/camille_2025-05')],
  ];
  const firstPageEntry = createRecordsEntry({}, records.slice(0, 3), { nextCursor: [MAY] });

  test('states the result and the points of each match', async () => {
    await render(<MatchHistory />, [createRecordsEntry({}, records)]);
    expect(screen.getByRole('button', { name: /Lost −19, Camille \/ Léo/ })).toBeOnTheScreen();
  });

  test('a month that continues on the next page shows its whole record', async () => {
    await render(<MatchHistory />, [firstPageEntry, mayEntry]);
    expect(screen.getByText('2 W · 0 L · +31 pts')).toBeOnTheScreen();
  });

  test('under a filter, only a fully loaded month shows the record of its shown matches', async () => {
    const wonEntry = createRecordsEntry({ isWin: true }, wonRecords.slice(0, 2), {
      nextCursor: [MAY],
    });
    await render(<MatchHistory />, [firstPageEntry, mayEntry, wonEntry]);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Won' }));
    expect(screen.getAllByText(/ W · /)).toHaveLength(1);
    expect(screen.getByText('1 W · 0 L · +15 pts')).toBeOnTheScreen();
  });

  test('filters that match nothing can be cleared', async () => {
    await render(<MatchHistory />, [
      createRecordsEntry({}, records),
      createRecordsEntry({ isWin: false }, []),
    ]);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Lost' }));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Clear filters' }));
    expect(screen.getByText('June 2025')).toBeOnTheScreen();
  });

  test('invites a player without a validated match to record one', async () => {
    await renderWithProviders(<MatchHistory />);
    expect(screen.getByRole('button', { name: 'Record a match' })).toBeOnTheScreen();
  });
});

describe('StatisticsScreen', () => {
  const params = { userId: 'camille' };
  const pairs = results.listOwn('pairStatistics');
  const rivalriesEntry = [
    historyKeys.rivalries('camille'),
    { partners: pairs.slice(0, 1), opponents: pairs.slice(1) },
  ];

  test('shows the sets won', async () => {
    await render(<StatisticsScreen />, [], { params });
    expect(screen.getByLabelText('Sets won, 6 of 8')).toBeOnTheScreen();
  });

  test('shows the record with the best partner', async () => {
    await render(<StatisticsScreen />, [rivalriesEntry], { params });
    expect(screen.getByRole('button', { name: 'Léo Bernard, 3 wins · 1 loss' })).toBeOnTheScreen();
  });

  test('leaves a blocked player out of the opponents', async () => {
    const relationsEntry = results.createRelationsEntry({ hiddenUserIds: ['hugo'] });
    await render(<StatisticsScreen />, [rivalriesEntry, relationsEntry], { params });
    expect(screen.getByText('Inès Roux')).toBeOnTheScreen();
    expect(screen.queryByText('Hugo Petit')).toBeNull();
  });

  test('says that a link without a player is unavailable', async () => {
    await render(<StatisticsScreen />, []);
    expect(screen.getByText('This player is not available.')).toBeOnTheScreen();
  });
});

describe('HeadToHeadScreen', () => {
  test('shows the record against the player', async () => {
    const cachedData = [
      [historyKeys.pair('camille', 'hugo'), results.documents.get('pairStatistics/camille_hugo')],
      createRecordsEntry({ opponentId: 'hugo' }, records),
    ];
    await render(<HeadToHeadScreen />, cachedData, { params: { userId: 'hugo' } });
    expect(screen.getByLabelText('3 wins · 1 loss, +27 pts for you')).toBeOnTheScreen();
  });

  test('says when the two have never met', async () => {
    const cachedData = [
      [historyKeys.pair('camille', 'leo'), EMPTY_PAIR_STATISTICS],
      createRecordsEntry({ opponentId: 'leo' }, []),
    ];
    await render(<HeadToHeadScreen />, cachedData, { params: { userId: 'leo' } });
    expect(screen.getByText('You have not played against Léo yet.')).toBeOnTheScreen();
  });
});

test('PlayerRecord summarizes the head-to-head on the profile of another player', async () => {
  await render(<PlayerRecord userId="hugo" />, [
    [historyKeys.statistics('hugo'), results.documents.get('statistics/hugo')],
    [historyKeys.pair('camille', 'hugo'), results.documents.get('pairStatistics/camille_hugo')],
  ]);
  expect(screen.getByRole('button', { name: 'Head-to-head, 3–1 against' })).toBeOnTheScreen();
});
