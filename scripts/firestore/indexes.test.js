import { readdirSync, readFileSync } from 'node:fs';
import { getRequiredIndexes } from './getRequiredIndexes.mjs';

const MAX_INDEX_COUNT = 200;
const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const definitions = readdirSync('functions/domain/queries').flatMap((fileName) =>
  Object.entries(require(`../../functions/domain/queries/${fileName}`)),
);

const listFieldPaths = (definition) =>
  getRequiredIndexes(definition).map(({ fields }) => fields.map((field) => field.fieldPath));

test.each(definitions)('firestore.indexes.json covers %s', (_name, definition) => {
  expect(indexes).toEqual(expect.arrayContaining(getRequiredIndexes(definition)));
});

test('the indexes fit the limit of a database', () => {
  expect(indexes.length).toBeLessThanOrEqual(MAX_INDEX_COUNT);
});

test('each optional equality filter adds one index with the shared order', () => {
  const fieldPaths = listFieldPaths({
    collection: 'records',
    filters: { userId: ['userId', '=='] },
    optionalFilters: { result: ['result', '=='], from: ['playedAt', '>='] },
    orderBy: [['playedAt', 'desc']],
  });
  expect(fieldPaths).toEqual([
    ['userId', 'playedAt'],
    ['userId', 'result', 'playedAt'],
  ]);
});

test('a range filter outside orderBy is an error', () => {
  expect(() => listFieldPaths({ collection: 'posts', filters: { from: ['at', '>'] } })).toThrow(
    'posts.at',
  );
});
