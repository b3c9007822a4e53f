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

const CELL_PAGE_SIZE = 10;
const PARALLEL_CELL_COUNT = 4;
const MIN_CELL_HEIGHT_KM = 1.3;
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

/**
 * Resolves `{ items, nextCursor }`: the next `pageSize` documents by distance from `origin`, each
 * with its `distanceKm`. `fetchRange({ firstGeohash, lastGeohash, cursor, pageSize })` resolves the
 * documents of that range, ordered by geohash then id. Cursors are JSON.
 */
export async function findNearestPage({ cursor, pageSize, ...search }) {
  // The first read is the only one when few documents match.
  let { candidates, cells } = cursor ?? (await readCell(search, WORLD_CELL, pageSize));

  for (;;) {
    candidates = sortByDistance(candidates);
    const radiusKm = candidates[pageSize - 1]?.distanceKm ?? Infinity;
    const nearCells = sortByDistance(cells)
      .filter((cell) => cell.distanceKm < radiusKm)
      .slice(0, PARALLEL_CELL_COUNT);
    if (nearCells.length === 0) {
      break;
    }
    const results = await Promise.all(
      nearCells.map((cell) => readCell(search, cell, CELL_PAGE_SIZE)),
    );
    candidates = [...candidates, ...results.flatMap((result) => result.candidates)];
    cells = [
      ...cells.filter((cell) => !nearCells.includes(cell)),
      ...results.flatMap((result) => result.cells),
    ];
  }

  const hasMore = candidates.length > pageSize || cells.length > 0;
  return {
    items: candidates.slice(0, pageSize),
    nextCursor: hasMore ? { candidates: candidates.slice(pageSize), cells } : null,
  };
}
