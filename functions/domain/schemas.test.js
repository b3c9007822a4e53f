import { isValidId } from './schemas.js';

describe('isValidId', () => {
  test.each(['a', 'match_1-B', 'a'.repeat(128)])('accepts %j', (value) => {
    expect(isValidId(value)).toBe(true);
  });

  test.each([[undefined], [null], [''], ['a/b'], ['_a'], ['a'.repeat(129)], [['a']]])(
    'refuses %j',
    (value) => {
      expect(isValidId(value)).toBe(false);
    },
  );
});
