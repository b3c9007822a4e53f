import { simulateChange } from '@rebond/functions/domain/ranking/explanation';
import { listChartMonths } from '@rebond/functions/domain/ranking/months';
import { addRanks, sortByPoints } from '@rebond/functions/domain/ranking/ranks';
import { getMonth } from '@rebond/functions/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildResults, LOSS, WIN } from '../../testing/buildResults';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { historyKeys } from '../history/hooks/historyKeys';
import { PointsExplanation } from './components/PointsExplanation';
import { ValidationSheet } from './components/ValidationSheet';
import { rankingKeys } from './hooks/rankingKeys';
import { HowPointsWorkScreen } from './screens/HowPointsWorkScreen';
import { PointsHistoryScreen } from './screens/PointsHistoryScreen';
import { RankingScreen } from './screens/RankingScreen';

const toPages = (page) => ({ pages: [{ nextCursor: null, ...page }], pageParams: [null] });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function render(element, results, cachedData = []) {
  const [firstMonth] = listChartMonths(getMonth(Date.now()));
  return renderWithProviders(element, {
    player: results.player,
    cachedData: [
      ...results.playerEntries,
      [historyKeys.statistics('camille'), results.statistics],
      [rankingKeys.snapshots('camille', firstMonth), []],
      ...cachedData,
    ],
  });
}

describe('RankingScreen', () => {
  const results = buildResults([LOSS]);
  const entries = addRanks(sortByPoints(results.players));
  const friendsEntries = [[rankingKeys.friends, entries]];

  test('shows the change of this month', async () => {
    await render(<RankingScreen />, results, friendsEntries);
    expect(screen.getByText('−16 this month')).toBeOnTheScreen();
  });

  test('shows the shared rank and the gap to the next player', async () => {
    await render(<RankingScreen />, results, friendsEntries);
    expect(
      screen.getByRole('button', { name: 'Rank 3, You, 984 points, 32 points behind Hugo' }),
    ).toBeOnTheScreen();
  });

  test('describes the chart to screen readers', async () => {
    await render(<RankingScreen />, results, friendsEntries);
    expect(screen.getByLabelText(/^Points by month: Start 1,000, .+ 984\.$/)).toBeOnTheScreen();
  });

  test('touching the chart shows the points at that time', async () => {
    await render(<RankingScreen />, results, friendsEntries);
    const chart = screen.getByLabelText(/^Points by month/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10 } });
    expect(screen.getByText('Starting points')).toBeOnTheScreen();
  });

  test('names a blocked player nowhere on the board', async () => {
    const relationsEntry = results.createRelationsEntry({
      hiddenUserIds: ['hugo'],
    });
    await render(<RankingScreen />, results, [...friendsEntries, relationsEntry]);
    expect(screen.getByText('Inès R.')).toBeOnTheScreen();
    expect(screen.queryByText(/Hugo/)).toBeNull();
  });

  test('pins the row of a player who is beyond the loaded page', async () => {
    const board = { region: results.player.region };
    await render(<RankingScreen />, results, [
      [rankingKeys.board(board, null), toPages({ items: entries.slice(0, 2), isTop: true })],
      [rankingKeys.standing(board, 984), { rank: 57, playerCount: 90, nextPlayer: entries[1] }],
    ]);
    fireEvent.press(screen.getByRole('tab', { name: 'Region' }));
    expect(screen.getByRole('button', { name: /^Jump to my position, Rank 57/ })).toBeOnTheScreen();
  });

  test('asks a player without a club to choose one', async () => {
    await render(<RankingScreen />, results);
    fireEvent.press(screen.getByRole('tab', { name: 'Club' }));
    expect(screen.getByRole('button', { name: 'Choose my club' })).toBeOnTheScreen();
  });

  test('tells an unranked player how to get ranked', async () => {
    await renderWithProviders(<RankingScreen />);
    expect(screen.getByText('Play a validated match to get ranked')).toBeOnTheScreen();
  });
});

describe('PointsHistoryScreen', () => {
  function renderHistory(results) {
    const items = results.listOwn('pointsChanges').reverse();
    return render(<PointsHistoryScreen />, results, [
      [rankingKeys.pointsHistory, toPages({ items })],
    ]);
  }

  test('lists each change with its running total', async () => {
    await renderHistory(buildResults([WIN, LOSS]));
    expect(screen.getByRole('button', { name: /^Loss, .*, −17, 999 pts$/ })).toBeOnTheScreen();
  });

  test('explains a loss that the floor clipped', async () => {
    await renderHistory(buildResults([LOSS], 105));
    pressButton(/^Loss, /);
    expect(await screen.findByText(/you lose 5 instead of 16/)).toBeOnTheScreen();
  });
});

test('the simulator pays more for beating a stronger pair', async () => {
  await renderWithProviders(<HowPointsWorkScreen />, { player: buildPlayer() });
  pressButton('Raise the points: Opponent 1');
  expect(screen.getByText('+17')).toBeOnTheScreen();
});

test('the shown formula rounds to the points earned', async () => {
  const change = simulateChange(
    { self: 1011, partner: 1010, firstOpponent: 1000, secondOpponent: 1000 },
    true,
  );
  await renderWithProviders(<PointsExplanation change={change} />);
  expect(screen.getByText(/32 × 48.5%, rounded to 16/)).toBeOnTheScreen();
});

describe('ValidationSheet', () => {
  const results = buildResults([WIN, LOSS]);
  const validationEntries = [0, 1].map((index) => [
    rankingKeys.validation(index + 1),
    results.listAll('pointsChanges').filter(({ matchId }) => matchId === `match-${index}`),
  ]);
  const renderAfterSeeing = (seenCount) =>
    render(<ValidationSheet />, results, [
      ...validationEntries,
      [['storedValue', 'seenMatchCount'], seenCount],
    ]);

  test('shows the change of the four players', async () => {
    await renderAfterSeeing(1);
    expect(await screen.findAllByLabelText(/, [+−]17, /)).toHaveLength(4);
  });

  test('remembers a validation once it is closed', async () => {
    const { accountStorage } = await renderAfterSeeing(1);
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    await waitFor(async () => expect(await accountStorage.read('seenMatchCount')).toBe(2));
  });

  test('shows the next validation after the first', async () => {
    await renderAfterSeeing(0);
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    expect(
      await screen.findByLabelText('You, −17, 999 pts', {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });

  test('counts the matches before the first sign-in as seen', async () => {
    const { accountStorage } = await render(<ValidationSheet />, results, validationEntries);
    await waitFor(async () => expect(await accountStorage.read('seenMatchCount')).toBe(2));
    expect(screen.queryByText('Match validated')).toBeNull();
  });
});
