import fc from 'fast-check';
import { calculateDistanceKm, createGeohash, createLocationFields } from '../geo.js';
import { findNearestPage } from './nearestSearch.js';

const PAGE_SIZE = 20;
const LYON = { lat: 45.76, lng: 4.84 };
// The largest geohash cells meet where the prime meridian crosses the 45th parallel, near Bordeaux.
const CELL_CORNER = { lat: 45, lng: 0 };

const getSortKey = (geohash, id) => `${geohash}/${id}`;
const addGeohash = (position) => ({ ...position, geohash: createGeohash(position) });

/** An in-memory collection that counts reads as Firestore bills them. */
function createCollection(locations) {
  const documents = locations
    .map((location, index) => ({ ...location, id: `player-${index}` }))
    .map((document) => ({ ...document, sortKey: getSortKey(document.geohash, document.id) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const collection = {
    documents,
    readCount: 0,
    queryCount: 0,
    async fetchRange({ firstGeohash, lastGeohash, cursor, pageSize }) {
      const results = documents
        .filter(({ geohash }) => geohash >= firstGeohash && geohash <= lastGeohash)
        .filter(({ sortKey }) => !cursor || sortKey > getSortKey(...cursor))
        .slice(0, pageSize);
      collection.queryCount += 1;
      collection.readCount += Math.max(1, results.length);
      return results;
    },
  };
  return collection;
}

function findPage({ fetchRange }, origin, cursor) {
  return findNearestPage({ origin, cursor, pageSize: PAGE_SIZE, fetchRange });
}

async function findAll(collection, origin) {
  const items = [];
  let cursor;
  do {
    const page = await findPage(collection, origin, cursor);
    items.push(...page.items);
    cursor = JSON.parse(JSON.stringify(page.nextCursor));
  } while (cursor);
  return items;
}

function createPositionArbitrary(center, spreadDegrees) {
  const offset = fc.noBias(fc.integer({ min: -1000, max: 1000 }));
  return fc.tuple(offset, offset).map(([latOffset, lngOffset]) => ({
    lat: center.lat + (latOffset * spreadDegrees) / 1000,
    lng: center.lng + (lngOffset * spreadDegrees) / 1000,
  }));
}

function samplePlayers(center, spreadDegrees, playerCount) {
  const positions = createPositionArbitrary(center, spreadDegrees);
  return fc.sample(positions, { seed: 1, numRuns: playerCount }).map(createLocationFields);
}

async function countFirstPageReads(locations, origin) {
  const collection = createCollection(locations);
  await findPage(collection, origin);
  return collection.readCount;
}

test.each([
  ['players on a few grid points', LYON, 0.02, createLocationFields],
  ['players of a city', LYON, 0.2, createLocationFields],
  ['players around a cell corner', CELL_CORNER, 2, createLocationFields],
  ['clubs around the world', { lat: 10, lng: 0 }, 70, addGeohash],
  ['clubs of one district', LYON, 0.01, addGeohash],
])('the pages list all %s once, nearest first', (_name, center, spreadDegrees, locate) => {
  const position = createPositionArbitrary(center, spreadDegrees);
  const positions = fc.array(position, { maxLength: 150, size: 'max' });
  return fc.assert(
    fc.asyncProperty(position, positions, async (origin, documentPositions) => {
      const collection = createCollection(documentPositions.map(locate));
      const expectedDistances = collection.documents
        .map((document) => calculateDistanceKm(origin, document))
        .sort((left, right) => left - right);

      const items = await findAll(collection, origin);

      expect(items.map((item) => item.distanceKm)).toEqual(expectedDistances);
      expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a collection smaller than a page is read once', async () => {
  expect(await countFirstPageReads(samplePlayers(LYON, 2, 12), LYON)).toBe(12);
});

test.each([1000, 10_000])(
  'a city of %i players costs at most half more reads than one of 100',
  async (playerCount) => {
    const baseReadCount = await countFirstPageReads(samplePlayers(LYON, 0.1, 100), LYON);
    const readCount = await countFirstPageReads(samplePlayers(LYON, 0.1, playerCount), LYON);
    expect(readCount).toBeLessThanOrEqual(baseReadCount * 1.5);
  },
);

test.each([30, 100, 1000, 10_000])(
  'the first page of %i players takes at most 20 queries',
  async (playerCount) => {
    const collection = createCollection(samplePlayers(LYON, 0.5, playerCount));
    await findPage(collection, LYON);
    expect(collection.queryCount).toBeLessThanOrEqual(20);
  },
);

test('a crowded city far away is not read whole', async () => {
  const village = { lat: 45.3, lng: 4.2 };
  expect(await countFirstPageReads(samplePlayers(LYON, 0.1, 10_000), village)).toBeLessThan(300);
});
