import { getRegion, PARIS_TIME_ZONE } from '@rebond/functions/domain/regions';

const KM_PER_LAT_DEGREE = 111.2;
const METROPOLITAN_REGION_RADIUS_KM = 150;
const REGION_RADII_KM = { Corse: 80, Guyane: 150, 'Île-de-France': 60, Mayotte: 25 };
const ISLAND_RADIUS_KM = 40;
const UNLIMITED_RADIUS_KM = 130;
const CIRCLE_MARGIN = 1.12;

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

/** Returns the smallest viewport that shows `radiusKm` around a position. */
export function createViewport({ lat, lng }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_LAT_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

export function createRegionViewport(regionName) {
  const { center, timeZone } = getRegion(regionName);
  const isMetropolitan = timeZone === PARIS_TIME_ZONE;
  const defaultRadiusKm = isMetropolitan ? METROPOLITAN_REGION_RADIUS_KM : ISLAND_RADIUS_KM;
  return createViewport(center, REGION_RADII_KM[regionName] ?? defaultRadiusKm);
}

export function scaleViewport(viewport, factor) {
  return {
    ...viewport,
    latDelta: Math.min(viewport.latDelta * factor, 120),
    lngDelta: Math.min(viewport.lngDelta * factor, 180),
  };
}

/** Returns `[west, south, east, north]`. */
export function getBounds({ lat, lng, latDelta, lngDelta }) {
  return [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2];
}

export function isInViewport({ lat, lng }, viewport) {
  const [west, south, east, north] = getBounds(viewport);
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Returns the fractional zoom level of a map that is `width` points wide. */
export function getZoom({ lngDelta }, width) {
  return Math.log2((360 * width) / (TILE_SIZE * lngDelta));
}

/** Shows the radius around the player's `position`, or their region without one. */
export function createHomeViewport({ position, radiusKm, region }) {
  return position
    ? createViewport(position, radiusKm ? radiusKm * CIRCLE_MARGIN : UNLIMITED_RADIUS_KM)
    : createRegionViewport(region);
}

/** Moves `viewport` so that a position appears above its center, clear of a sheet. */
export function raisePosition({ lat, lng }, viewport) {
  return { ...viewport, lat: lat - viewport.latDelta / 8, lng };
}
