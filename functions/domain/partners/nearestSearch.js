// A best-first search over geohash cells. It reads the nearest unread cells, and returns a document
// once no unread cell can hold a nearer one. Cells grow with their distance and split where they are
// crowded, so reads follow the page size, not the collection's. One query reads a whole range of
// consecutive cells, so an empty cell rarely costs a query.
import { calculateDistanceKm, createLocationFields } from '../geo.js';
import {
  areConsecutive,
  getCellDistanceKm,
  getCellHeightKm,
  getGeohashRange,
  isSingleGeohash,
  splitCell,
  WORLD_CELL,
} from './geohashCells.js';

const NEAREST_CELL_COUNT = 12;
const MIN_CELL_HEIGHT_KM = 0.7;
const MAX_HEIGHT_TO_DISTANCE_RATIO = 2;

function sortByDistance(items) {
  return [...items].sort((left, right) => left.distanceKm - right.distanceKm);
}

/** Splits `cell` into cells sized for their distance from `origin`, in geohash order. */
function splitByDistance(origin, cell) {
  return splitCell(cell).flatMap((quarter) => {
    const distanceKm = getCellDistanceKm(origin, quarter);
    const maxHeightKm = Math.max(MIN_CELL_HEIGHT_KM, distanceKm * MAX_HEIGHT_TO_DISTANCE_RATIO);
    return getCellHeightKm(quarter) > maxHeightKm
      ? splitByDistance(origin, quarter)
      : [{ ...quarter, distanceKm }];
  });
}

function dropCellsBefore(cells, geohash) {
  return cells.filter((cell) => getGeohashRange(cell).lastGeohash >= geohash);
}

function isOnGrid(document) {
  const { lat, lng } = createLocationFields(document);
  return lat === document.lat && lng === document.lng;
}

/** Returns the part of `range` that follows `lastDocument`. Its first cell has a `cursor`. */
function getUnreadCells(origin, range, lastDocument) {
  const { geohash, id, distanceKm } = lastDocument;
  const cursor = [geohash, id];
  const [cell, ...laterCells] = dropCellsBefore(range, geohash);

  if (isSingleGeohash(cell)) {
    // Players who share a geohash share a grid point, so the unread ones are at the same distance.
    return [{ ...cell, cursor, ...(isOnGrid(lastDocument) && { distanceKm }) }, ...laterCells];
  }
  const [firstPart, ...laterParts] = dropCellsBefore(splitByDistance(origin, cell), geohash);
  return [{ ...firstPart, cursor }, ...laterParts, ...laterCells];
}

/** Resolves the first documents of `range` as `candidates`, and what remains to read as `cells`. */
async function readRange({ origin, fetchRange }, range, documentCount) {
  const documents = await fetchRange({
    firstGeohash: getGeohashRange(range[0]).firstGeohash,
    lastGeohash: getGeohashRange(range.at(-1)).lastGeohash,
    cursor: range[0].cursor,
    pageSize: documentCount,
  });
  const candidates = documents.map((document) => ({
    ...document,
    distanceKm: calculateDistanceKm(origin, document),
  }));
  const isFull = candidates.length === documentCount;
  return { candidates, cells: isFull ? getUnreadCells(origin, range, candidates.at(-1)) : [] };
}

/** Reads about one page of documents from `ranges`, in parallel, and resolves the next state. */
async function readRanges(search, { candidates, cells }, ranges) {
  const documentCount = Math.ceil(search.pageSize / ranges.length);
  const results = await Promise.all(ranges.map((range) => readRange(search, range, documentCount)));
  const readCells = ranges.flat();
  return {
    candidates: sortByDistance([...candidates, ...results.flatMap((result) => result.candidates)]),
    cells: [
      ...cells.filter((cell) => !readCells.includes(cell)),
      ...results.flatMap((result) => result.cells),
    ].sort((left, right) => left.start - right.start),
  };
}

/** Reads the world as two ranges: before the cell of the origin, and from that cell on. */
function readInitialState(search) {
  const cells = splitByDistance(search.origin, WORLD_CELL);
  const originIndex = cells.indexOf(sortByDistance(cells)[0]);
  const ranges = [cells.slice(0, originIndex), cells.slice(originIndex)];
  return readRanges(
    search,
    { candidates: [], cells },
    ranges.filter((range) => range.length > 0),
  );
}

/**
 * Returns the ranges of cells that may hold one of the next `pageSize` documents. Each starts at one
 * of the nearest cells, and continues through the consecutive ones that are near enough.
 */
function selectRanges({ candidates, cells }, pageSize) {
  const radiusKm = candidates[pageSize - 1]?.distanceKm ?? Infinity;
  const cellsInRadius = cells.filter((cell) => cell.distanceKm < radiusKm);
  const nearestCells = sortByDistance(cellsInRadius).slice(0, NEAREST_CELL_COUNT);

  const ranges = [];
  for (const cell of cellsInRadius) {
    const range = ranges.at(-1);
    // A range with a cursor is crowded, and would delay the nearest cell if it continued into it.
    const needsOwnRange = cell.cursor || (range?.[0].cursor && cell === nearestCells[0]);
    if (range && !needsOwnRange && areConsecutive(range.at(-1), cell)) {
      range.push(cell);
    } else if (nearestCells.includes(cell)) {
      ranges.push([cell]);
    }
  }
  return ranges;
}

/**
 * Resolves `{ items, nextCursor }`: the next `pageSize` documents by distance from `origin`, each
 * with its `distanceKm`. `fetchRange({ firstGeohash, lastGeohash, cursor, pageSize })` resolves the
 * documents of that range, ordered by geohash then id. Cursors are JSON.
 */
export async function findNearestPage({ cursor, ...search }) {
  const { pageSize } = search;
  let state = cursor ?? (await readInitialState(search));
  let ranges = selectRanges(state, pageSize);
  while (ranges.length > 0) {
    state = await readRanges(search, state, ranges);
    ranges = selectRanges(state, pageSize);
  }

  const candidates = state.candidates.slice(pageSize);
  const hasMore = candidates.length > 0 || state.cells.length > 0;
  return {
    items: state.candidates.slice(0, pageSize),
    nextCursor: hasMore ? { ...state, candidates } : null,
  };
}
