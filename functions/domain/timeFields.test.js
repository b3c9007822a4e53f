import { decodeTimes, encodeTimes } from './timeFields.js';

test('encodes nested time fields and leaves other numbers', () => {
  expect(encodeTimes({ createdAt: 5, lat: 45, endedAt: null, votes: [{ at: 7 }] })).toEqual({
    createdAt: new Date(5),
    lat: 45,
    endedAt: null,
    votes: [{ at: new Date(7) }],
  });
});

test('decodes timestamps to milliseconds', () => {
  class Timestamp {
    toMillis() {
      return 7;
    }
  }
  expect(decodeTimes({ votes: [{ at: new Timestamp() }] })).toEqual({ votes: [{ at: 7 }] });
});
