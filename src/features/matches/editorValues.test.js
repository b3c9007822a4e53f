import { assignSlot, getNewMatchValues } from './editorValues';

const lineup = { slots: ['camille', 'leo', 'hugo', ''], openSlotIndexes: [3] };

test('a player who is already on the court swaps slots', () => {
  expect(assignSlot(lineup, 2, { userId: 'leo' }).slots).toEqual(['camille', 'hugo', 'leo', '']);
});

test('filling an open slot closes it', () => {
  expect(assignSlot(lineup, 3, { userId: 'ines' }).openSlotIndexes).toEqual([]);
});

test('opening a slot removes its player', () => {
  expect(assignSlot(lineup, 1, { isOpen: true })).toEqual({
    slots: ['camille', '', 'hugo', ''],
    openSlotIndexes: [1, 3],
  });
});

test.each([
  ['on the same evening', new Date(2026, 2, 3, 22), new Date(2026, 2, 10, 20, 30)],
  ['a month later', new Date(2026, 3, 2, 9), new Date(2026, 3, 7, 20, 30)],
  ['before a cancelled match', new Date(2026, 1, 20, 9), new Date(2026, 2, 10, 20, 30)],
])('a rematch planned %s keeps the weekday and the time', (_name, currentDate, expectedDate) => {
  const previousMatch = { scheduledAt: new Date(2026, 2, 3, 20, 30).getTime() };
  const { scheduledAt } = getNewMatchValues({ previousMatch, currentTime: currentDate.getTime() });
  expect(new Date(scheduledAt)).toEqual(expectedDate);
});
