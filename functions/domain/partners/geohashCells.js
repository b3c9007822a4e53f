// A geohash is 30 bits that alternately halve the longitude and the latitude. A cell is the area of
// a bit prefix, `{ start, bitCount }`: one contiguous range of geohashes, which one query can read.
import { BASE32, BITS_PER_CHAR } from 'geofire-common';
import { calculateDistanceKm } from '../geo.js';

const GEOHASH_BIT_COUNT = 30;
const BITS_PER_SPLIT = 2;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const WORLD_CELL = { start: 0, bitCount: 0 };

function countGeohashes(bitCount) {
  return 2 ** (GEOHASH_BIT_COUNT - bitCount);
}

function formatGeohash(bits) {
  const digits = bits.toString(BASE32.length).padStart(GEOHASH_BIT_COUNT / BITS_PER_CHAR, '0');
  return Array.from(digits, (digit) => BASE32[parseInt(digit, BASE32.length)]).join('');
}

/** Both ends are inclusive. */
export function getGeohashRange({ start, bitCount }) {
  return {
    firstGeohash: formatGeohash(start),
    lastGeohash: formatGeohash(start + countGeohashes(bitCount) - 1),
  };
}

export function isSingleGeohash(cell) {
  return cell.bitCount === GEOHASH_BIT_COUNT;
}

export function areConsecutive(cell, nextCell) {
  return cell.start + countGeohashes(cell.bitCount) === nextCell.start;
}

/** Returns the four quarters of `cell`, in geohash order. */
export function splitCell(cell) {
  const bitCount = cell.bitCount + BITS_PER_SPLIT;
  return Array.from({ length: 2 ** BITS_PER_SPLIT }, (_quarter, index) => ({
    start: cell.start + index * countGeohashes(bitCount),
    bitCount,
  }));
}

function getBounds({ start, bitCount }) {
  const lngRange = [-180, 180];
  const latRange = [-90, 90];
  for (let index = 0; index < bitCount; index += 1) {
    const range = index % 2 === 0 ? lngRange : latRange;
    const isUpperHalf = (start >> (GEOHASH_BIT_COUNT - 1 - index)) & 1;
    range[isUpperHalf ? 0 : 1] = (range[0] + range[1]) / 2;
  }
  return { west: lngRange[0], east: lngRange[1], south: latRange[0], north: latRange[1] };
}

export function getCellHeightKm(cell) {
  const { south, north } = getBounds(cell);
  return calculateDistanceKm({ lat: south, lng: 0 }, { lat: north, lng: 0 });
}

/** On a sphere, the point of a meridian nearest to `origin` is closer to the pole than `origin`. */
function getNearestLatitude(origin, lng) {
  const latTangent = Math.tan(origin.lat * RADIANS_PER_DEGREE);
  const lngCosine = Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE);
  return Math.atan2(latTangent, lngCosine) / RADIANS_PER_DEGREE;
}

/** Returns the distance from `origin` to the nearest point of `cell`. */
export function getCellDistanceKm(origin, cell) {
  const { west, east, south, north } = getBounds(cell);
  const meridians = origin.lng >= west && origin.lng <= east ? [origin.lng] : [west, east];
  const points = meridians.flatMap((lng) => {
    const nearestLat = Math.min(Math.max(getNearestLatitude(origin, lng), south), north);
    return [nearestLat, south, north].map((lat) => ({ lat, lng }));
  });
  return Math.min(...points.map((point) => calculateDistanceKm(origin, point)));
}
