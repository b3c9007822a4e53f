const UNITS_PER_DEGREE = 200;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KILOMETERS_PER_DEGREE = 111.32;

/** Web Mercator, in map units with `y` growing southward. */
export function projectPosition({ lat, lng }) {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { x: lng * UNITS_PER_DEGREE, y: -northing * UNITS_PER_DEGREE };
}

export function unprojectPoint({ x, y }) {
  const northing = (-y / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE;
  return { lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE, lng: x / UNITS_PER_DEGREE };
}

export function getUnitsPerKilometer(lat) {
  return UNITS_PER_DEGREE / KILOMETERS_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE);
}
