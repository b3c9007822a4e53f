import { buildProgress, calculateAxis } from './progress.js';

function getProgress({ joinTime, points, latestMonth = null, snapshots = [] }) {
  return buildProgress({
    user: { createdAt: joinTime, points },
    statistics: { latestMonth },
    snapshots,
    currentMonth: '2027-01',
  });
}

const getPoints = (progress) => progress.map(({ points }) => points);

test('a first month runs from the starting points to the current ones', () => {
  const progress = getProgress({ joinTime: Date.UTC(2027, 0, 5), points: 984 });
  expect(progress).toMatchObject([
    { isStart: true, points: 1000 },
    { month: '2027-01', points: 984 },
  ]);
});

test('a long history is cut to 12 months', () => {
  const progress = getProgress({ joinTime: Date.UTC(2020, 0, 5), points: 1000 });
  expect([progress.length, progress[0].month]).toEqual([12, '2026-02']);
});

test('ended months come from their snapshots', () => {
  const progress = getProgress({
    joinTime: Date.UTC(2026, 10, 5),
    points: 1050,
    snapshots: [
      { month: '2026-11', points: 1016, delta: 16 },
      { month: '2026-12', points: 1030, delta: 14 },
    ],
  });
  expect(getPoints(progress)).toEqual([1000, 1016, 1030, 1050]);
});

test('a month whose snapshot is late is derived from the change since', () => {
  const progress = getProgress({
    joinTime: Date.UTC(2026, 11, 5),
    points: 1050,
    latestMonth: { month: '2027-01', delta: 20 },
  });
  expect(getPoints(progress)).toEqual([1000, 1030, 1050]);
});

test('the change of an earlier month is not the change of this month', () => {
  const progress = getProgress({
    joinTime: Date.UTC(2026, 11, 5),
    points: 1016,
    latestMonth: { month: '2026-12', delta: 16 },
  });
  expect(progress.at(-1).record.delta).toBe(0);
});

test('a flat line is in the middle of its axis', () => {
  const { minimum, range } = calculateAxis([1000, 1000]);
  expect((1000 - minimum) / range).toBeCloseTo(0.5);
});
