import { buildTournament } from '../../../functions/testing/buildTournament';
import { createClusterIndex, getExpansionViewport, getPins } from './clusters';
import { applyMapFilters, getRegionDates, NO_FILTERS, selectOpenTournaments } from './mapFilters';
import { createViewport } from './viewports';

const WIDTH = 390;
const LYON = { lat: 45.764, lng: 4.836 };
const VILLEURBANNE = { lat: 45.769, lng: 4.879 };
const PARIS = { lat: 48.857, lng: 2.352 };

const buildVenue = (position, count) =>
  Array.from({ length: count }, () => buildTournament(position));

const getPinsAround = (tournaments, radiusKm) =>
  getPins(createClusterIndex(tournaments), createViewport(LYON, radiusKm), WIDTH);

describe('pins', () => {
  test.each([0.01, 500])('a venue is one pin with its tournaments at %d km', (radiusKm) => {
    const [pin, ...otherPins] = getPinsAround(buildVenue(LYON, 85), radiusKm);
    expect(pin.tournaments).toHaveLength(85);
    expect(otherPins).toEqual([]);
  });

  test('a cluster counts the tournaments of its venues', () => {
    const pins = getPinsAround([...buildVenue(LYON, 3), ...buildVenue(VILLEURBANNE, 4)], 100);
    expect(pins).toMatchObject([{ count: 7 }]);
  });

  test('the expansion viewport splits a cluster', () => {
    const clusterIndex = createClusterIndex([
      ...buildVenue(LYON, 3),
      ...buildVenue(VILLEURBANNE, 4),
    ]);
    const viewport = createViewport(LYON, 100);
    const [cluster] = getPins(clusterIndex, viewport, WIDTH);
    const pins = getPins(clusterIndex, getExpansionViewport(cluster, viewport, WIDTH), WIDTH);
    expect(pins.map(({ count }) => count).sort()).toEqual([3, 4]);
  });

  test('venues too close to split open as one list', () => {
    const neighbor = { ...LYON, lat: LYON.lat + 0.0001 };
    const [pin] = getPinsAround([...buildVenue(LYON, 1), ...buildVenue(neighbor, 1)], 25);
    expect(pin.tournaments).toHaveLength(2);
  });

  test('a venue outside the viewport has no pin', () => {
    expect(getPinsAround(buildVenue(PARIS, 1), 25)).toEqual([]);
  });
});

describe('filters', () => {
  const tournaments = [
    buildTournament({ id: 'lyon', ...LYON }),
    buildTournament({ id: 'paris', ...PARIS, surface: 'clay' }),
    buildTournament({ id: 'villeurbanne', ...VILLEURBANNE, federation: 'FSGT' }),
  ];

  test.each([
    [{ radiusKm: 5 }, LYON, ['lyon', 'villeurbanne']],
    [{ radiusKm: 5 }, null, ['lyon', 'paris', 'villeurbanne']],
    [{ surface: 'clay' }, LYON, ['paris']],
    [{ federation: 'FFT', radiusKm: 100 }, LYON, ['lyon']],
  ])('%j from %j keeps %j', (filters, position, expectedIds) => {
    const results = applyMapFilters(tournaments, { ...NO_FILTERS, ...filters }, position);
    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('a tournament is open until its last day ends in its own region, unless cancelled', () => {
    const friday = { startDate: '2027-03-05' };
    const entries = [
      buildTournament({ id: 'ended', ...friday }),
      buildTournament({ id: 'martinique', ...friday, region: 'Martinique' }),
      buildTournament({ id: 'cancelled', startDate: '2027-03-12', status: 'cancelled' }),
    ];
    const regionDates = getRegionDates(Date.parse('2027-03-06T01:00Z'));
    expect(selectOpenTournaments(entries, regionDates)).toMatchObject([{ id: 'martinique' }]);
  });
});
