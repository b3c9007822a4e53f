import { canSelectCell, createDraft, enterGames, summarizeDraft } from './scoreDraft';

const pressKeys = (gameCounts, draft = createDraft([])) => gameCounts.reduce(enterGames, draft);

test('a valid set moves on to the next one', () => {
  expect(pressKeys([6, 3]).activeIndex).toBe(2);
});

test('the next key corrects an invalid set', () => {
  expect(pressKeys([6, 5, 4]).games).toEqual([6, 4]);
});

test('a half-filled set is not valid', () => {
  expect(summarizeDraft(pressKeys([6, 3, 6])).isValid).toBe(false);
});

test('keys do nothing once a team has two sets', () => {
  expect(pressKeys([6, 3, 6, 4, 6]).games).toEqual([6, 3, 6, 4]);
});

test('the third set cannot be selected after 2–0', () => {
  expect(canSelectCell(pressKeys([6, 3, 6, 4]), 4)).toBe(false);
});

test('a correction that makes it 2–0 removes the third set', () => {
  const draft = { ...pressKeys([6, 3, 4, 6, 7, 5]), activeIndex: 2 };
  expect(pressKeys([6, 4], draft).games).toEqual([6, 3, 6, 4]);
});

test('undo steps back through prefilled sets', () => {
  expect(createDraft([{ a: 6, b: 3 }]).previousDraft.games).toEqual([6]);
});
