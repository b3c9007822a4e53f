import { createPartnerParameters, getDefaultLevelRange } from './partnerFilters.js';

test.each([
  [4, [3.5, 4, 4.5]],
  [1, [1, 1.5]],
  [7, [6.5, 7]],
])('a player of level %d is offered the levels %j', (level, expectedLevels) => {
  expect(createPartnerParameters(getDefaultLevelRange(level)).levels).toEqual(expectedLevels);
});

test.each([
  ['left', ['left', 'both']],
  ['right', ['right', 'both']],
  [null, null],
])('the side filter %s accepts %j', (side, expectedSides) => {
  expect(createPartnerParameters({ side }).sides).toEqual(expectedSides);
});
