import { parseId, printRecords } from './actions.mjs';

afterEach(() => jest.restoreAllMocks());

test.each(['', 'users/other', '../users'])('parseId refuses "%s"', (text) => {
  expect(() => parseId(text)).toThrow('Expected a document id');
});

test('printRecords keeps the control characters of a text from reaching the terminal', () => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  printRecords([{ comment: 'a\u001b[2J\nb\u009b\u202e', createdAt: 0 }]);
  expect(log).toHaveBeenCalledWith(
    '{"comment":"a\\u001b[2J\\nb\ufffd\ufffd","createdAt":"1970-01-01T00:00:00.000Z"}',
  );
});
