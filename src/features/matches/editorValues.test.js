import { assignSlot } from './editorValues';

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
