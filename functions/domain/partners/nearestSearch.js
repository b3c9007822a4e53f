// A best-first search over geohash cells. It reads the nearest unread cells, a few documents at a
// time, and returns a document once no unread cell can hold a nearer one. Cells grow with their
// distance and split where they are crowded, so reads follow the page size, not the collection's.
import { calculateDistanceKm } from '../geo.js';
import {
  getCellDistanceKm,
  getCellHeightKm,
  getGeohashRange,
  isSingleGeohash,
  splitCell,
  WORLD_CELL,
} from './geohashCells.js';

const CELL_PAGE_SIZE = 4;
const PARALLEL_CELL_COUNT = 8;
const MIN_CELL_HEIGHT_KM = 0.7;
const MAX_HEIGHT_TO_DISTANCE_RATIO = 2;

function sortByDistance(items) {
  return [...items].sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Splits the part of `cell` after `cursor`, a `[geohash, id]` pair, into cells sized for their distance. */
function splitUnreadPart(origin, cell, cursor) {
  return splitCell(cell).flatMap((quarter) => {
    const { firstGeohash, lastGeohash } = getGeohashRange(quarter);
    if (lastGeohash < cursor[0]) {
      return [];
    }
    const distanceKm = getCellDistanceKm(origin, quarter);
    const maxHeightKm = Math.max(MIN_CELL_HEIGHT_KM, distanceKm * MAX_HEIGHT_TO_DISTANCE_RATIO);
    if (getCellHeightKm(quarter) > maxHeightKm) {
      return splitUnreadPart(origin, quarter, cursor);
    }
    return [{ ...quarter, distanceKm, cursor: firstGeohash <= cursor[0] ? cursor : null }];
  });
}

/** Resolves the first documents of `cell` as `candidates`, and what remains to read as `cells`. */
async function readCell({ origin, fetchRange }, cell, pageSize) {
  const documents = await fetchRange({ ...getGeohashRange(cell), cursor: cell.cursor, pageSize });
  const candidates = documents.map((document) => ({
    ...document,
    distanceKm: calculateDistanceKm(origin, document),
  }));
  if (candidates.length < pageSize) {
    return { candidates, cells: [] };
  }
  const { geohash, id, distanceKm } = candidates[pageSize - 1];
  const cursor = [geohash, id];
  // Players who share a geohash share a grid point, so the unread ones are at the same distance.
  const cells = isSingleGeohash(cell)
    ? [{ ...cell, distanceKm, cursor }]
    : splitUnreadPart(origin, cell, cursor);
  return { candidates, cells };
}

function findLastGeohash(documents, initialGeohash = '') {
  return documents.reduce((last, { geohash }) => (geohash > last ? geohash : last), initialGeohash);
}

/** One read often shows that every cell after `lastReadGeohash` is empty, which ends a list sooner. */
async function removeEmptyTail({ fetchRange }, cells, lastReadGeohash) {
  const getFirstGeohash = (cell) => getGeohashRange(cell).firstGeohash;
  const tailCells = cells.filter((cell) => getFirstGeohash(cell) > lastReadGeohash);
  if (tailCells.length <= PARALLEL_CELL_COUNT) {
    return cells;
  }
  const [firstGeohash] = tailCells.map(getFirstGeohash).sort();
  const documents = await fetchRange({ ...getGeohashRange(WORLD_CELL), firstGeohash, pageSize: 1 });
  return documents.length > 0 ? cells : cells.filter((cell) => !tailCells.includes(cell));
}

/** Reads `nearCells` and returns the next state: `{ candidates, cells, lastReadGeohash }`. */
async function readCells(search, state, nearCells, pageSize) {
  const results = await Promise.all(nearCells.map((cell) => readCell(search, cell, pageSize)));
  const documents = results.flatMap((result) => result.candidates);
  const lastReadGeohash = findLastGeohash(documents, state.lastReadGeohash);
  const cells = sortByDistance([
    ...state.cells.filter((cell) => !nearCells.includes(cell)),
    ...results.flatMap((result) => result.cells),
  ]);
  return {
    candidates: sortByDistance([...state.candidates, ...documents]),
    cells: documents.length > 0 ? cells : await removeEmptyTail(search, cells, lastReadGeohash),
    lastReadGeohash,
  };
}

/** Returns the unread cells that may hold one of the next `pageSize` documents, nearest first. */
function getNearCells({ candidates, cells }, pageSize) {
  const radiusKm = candidates[pageSize - 1]?.distanceKm ?? Infinity;
  return cells.filter((cell) => cell.distanceKm < radiusKm).slice(0, PARALLEL_CELL_COUNT);
}

/**
 * Resolves `{ items, nextCursor }`: the next `pageSize` documents by distance from `origin`, each
 * with its `distanceKm`. `fetchRange({ firstGeohash, lastGeohash, cursor, pageSize })` resolves the
 * documents of that range, ordered by geohash then id. Cursors are JSON.
 */
export async function findNearestPage({ cursor, pageSize, ...search }) {
  // The first read is the only one when few documents match.
  let state =
    cursor ?? (await readCells(search, { candidates: [], cells: [] }, [WORLD_CELL], pageSize));
  let nearCells = getNearCells(state, pageSize);
  while (nearCells.length > 0) {
    state = await readCells(search, state, nearCells, CELL_PAGE_SIZE);
    nearCells = getNearCells(state, pageSize);
  }

  const candidates = state.candidates.slice(pageSize);
  const hasMore = candidates.length > 0 || state.cells.length > 0;
  return {
    items: state.candidates.slice(0, pageSize),
    nextCursor: hasMore ? { ...state, candidates } : null,
  };
}
