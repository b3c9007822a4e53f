const METROPOLITAN_BOUNDS = { south: 41.3, north: 51.15, west: -5.2, east: 9.6 };

const OVERSEAS_BOUNDS = {
  // The league of Guadeloupe includes Saint-Martin and Saint-Barthélemy.
  Guadeloupe: { south: 15.8, north: 18.2, west: -63.2, east: -60.9 },
  Guyane: { south: 2.1, north: 5.8, west: -54.7, east: -51.6 },
  'La Réunion': { south: -21.4, north: -20.8, west: 55.2, east: 55.9 },
  Martinique: { south: 14.3, north: 14.9, west: -61.3, east: -60.8 },
  Mayotte: { south: -13.1, north: -12.6, west: 44.9, east: 45.4 },
};

/** True when the position is in the bounding box of metropolitan France or of the overseas `region`. */
export function isInTerritory({ lat, lng, region }) {
  const { south, north, west, east } = OVERSEAS_BOUNDS[region] ?? METROPOLITAN_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
