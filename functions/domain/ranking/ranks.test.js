import { addRanks, findStanding } from './ranks.js';

const createBoard = (allPoints) => allPoints.map((points, index) => ({ id: `p${index}`, points }));
const getRanks = (entries) => entries.map(({ rank }) => rank);

test('ties share a rank and the next one is skipped', () => {
  expect(getRanks(addRanks(createBoard([1100, 1050, 1050, 1000])))).toEqual([1, 2, 2, 4]);
});

test('a page that starts inside a tie continues its rank', () => {
  const entries = addRanks(createBoard([1050, 1050, 1000]), { firstRank: 18, offset: 20 });
  expect(getRanks(entries)).toEqual([18, 18, 23]);
});

test('the next player has more points, not the same', () => {
  const entries = addRanks(createBoard([1100, 1050, 1050]));
  expect(findStanding(entries, 'p2')).toMatchObject({ rank: 2, nextPlayer: { id: 'p0' } });
});

test('a leader has no next player', () => {
  expect(findStanding(addRanks(createBoard([1100, 1100])), 'p1').nextPlayer).toBeNull();
});
