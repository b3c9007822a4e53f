const partnerFilters = {
  region: ['region', '=='],
  levels: ['level', 'in'],
};
const optionalFilters = { sides: ['side', 'in'] };

export const nearbyPartnersQuery = {
  collection: 'users',
  filters: { ...partnerFilters, firstGeohash: ['geohash', '>='], lastGeohash: ['geohash', '<='] },
  optionalFilters,
  orderBy: [['geohash', 'asc']],
};

/** Takes `geohash: null`. */
export const unlocatedPartnersQuery = {
  collection: 'users',
  filters: { ...partnerFilters, geohash: ['geohash', '=='] },
  optionalFilters,
  orderBy: [['matchCount', 'desc']],
};

export const regionPartnersQuery = {
  collection: 'users',
  filters: partnerFilters,
  optionalFilters,
  orderBy: [['matchCount', 'desc']],
};
