import { getPeriodBounds, listYears } from './periods.js';

test('a year runs from midnight to midnight in Paris', () => {
  expect(getPeriodBounds({ year: 2025 }, '2027-01')).toEqual({
    startTime: Date.UTC(2024, 11, 31, 23),
    endTime: Date.UTC(2025, 11, 31, 23),
  });
});

test('the last three months include the current one', () => {
  expect(getPeriodBounds({ monthCount: 3 }, '2027-01')).toEqual({
    startTime: Date.UTC(2026, 9, 31, 23),
  });
});

test('years are listed from the current one back to the first played', () => {
  expect(listYears('2025-12', '2027-01')).toEqual([2027, 2026, 2025]);
});
