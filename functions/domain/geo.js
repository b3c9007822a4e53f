import { distanceBetween, geohashForLocation } from 'geofire-common';
import { getRegion } from './regions.js';

const GRID_STEPS_PER_DEGREE = 50;
const GEOHASH_LENGTH = 6;

/** Haversine distance. */
export function calculateDistanceKm(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function createGeohash({ lat, lng }) {
  return geohashForLocation([lat, lng], GEOHASH_LENGTH);
}

/** Returns a user's location fields, rounded to a 0.02° grid; a null `position` clears them. */
export function createLocationFields(position) {
  if (!position) {
    return { lat: null, lng: null, geohash: null };
  }
  const roundToGrid = (degrees) =>
    Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
  const roundedPosition = { lat: roundToGrid(position.lat), lng: roundToGrid(position.lng) };
  return { ...roundedPosition, geohash: createGeohash(roundedPosition) };
}

export function hasLocation(player) {
  return typeof player.lat === 'number';
}

/** Returns the position that distances are measured from: the player's, or the region's center. */
export function getDistanceOrigin(player) {
  return hasLocation(player)
    ? { lat: player.lat, lng: player.lng }
    : getRegion(player.region).center;
}
