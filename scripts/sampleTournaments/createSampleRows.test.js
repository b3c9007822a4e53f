import { REGION_NAMES } from '../../functions/domain/regions.js';
import { readSeedRows } from '../../functions/src/tournaments/samples.js';
import { createSampleRows } from './createSampleRows.mjs';

const rows = createSampleRows();
const countDistinct = (getKey) => new Set(rows.map(getKey)).size;

test('the seed file holds exactly the generated rows, all valid', async () => {
  const defaults = { registrationUrl: null, status: 'scheduled' };
  expect(await readSeedRows()).toEqual(rows.map((row) => ({ ...row, ...defaults })));
});

test('there are at least 7,000 tournaments', () => {
  expect(rows.length).toBeGreaterThanOrEqual(7000);
});

test('every region has padel and tennis', () => {
  expect(countDistinct(({ region, type }) => `${region} ${type}`)).toBe(2 * REGION_NAMES.length);
});

test('there are about 800 venues', () => {
  expect(countDistinct(({ lat, lng }) => `${lat} ${lng}`)).toBeCloseTo(800, -2);
});
