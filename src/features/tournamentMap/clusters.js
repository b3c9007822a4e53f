import Supercluster from 'supercluster';
import { getBounds, getZoom, scaleViewport, TILE_SIZE } from './viewports';

const CLUSTER_RADIUS = 46;
// Venues that still overlap at this zoom stay one pin.
const MAX_ZOOM = 15;
// Pins just outside the viewport are partly visible.
const VIEWPORT_MARGIN = 1.2;

function createVenueFeatures(tournaments) {
  const featuresByPosition = new Map();
  for (const tournament of tournaments) {
    const { lat, lng } = tournament;
    const key = `${lat},${lng}`;
    if (!featuresByPosition.has(key)) {
      const geometry = { type: 'Point', coordinates: [lng, lat] };
      featuresByPosition.set(key, { type: 'Feature', geometry, properties: { tournaments: [] } });
    }
    featuresByPosition.get(key).properties.tournaments.push(tournament);
  }
  return [...featuresByPosition.values()];
}

/** Clusters venues rather than tournaments, which leaves about a tenth of the points. */
export function createClusterIndex(tournaments) {
  return new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    map: (venue) => ({ count: venue.tournaments.length }),
    reduce(cluster, { count }) {
      cluster.count += count;
    },
  }).load(createVenueFeatures(tournaments));
}

function createPin(clusterIndex, { geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  const pin = { id: `${lat},${lng}`, lat, lng };
  if (!properties.cluster) {
    return { ...pin, count: properties.tournaments.length, tournaments: properties.tournaments };
  }
  const { cluster_id: clusterId, count } = properties;
  const expansionZoom = clusterIndex.getClusterExpansionZoom(clusterId);
  if (expansionZoom <= MAX_ZOOM) {
    return { ...pin, count, expansionZoom };
  }
  const venues = clusterIndex.getLeaves(clusterId, Infinity);
  return { ...pin, count, tournaments: venues.flatMap((venue) => venue.properties.tournaments) };
}

/**
 * Returns the pins of a map that is `width` points wide: `{ id, lat, lng, count }` with either the
 * `tournaments` of a venue or the `expansionZoom` at which a cluster splits.
 */
export function getPins(clusterIndex, viewport, width) {
  const bounds = getBounds(scaleViewport(viewport, VIEWPORT_MARGIN));
  const zoom = Math.min(getZoom(viewport, width), MAX_ZOOM);
  return clusterIndex.getClusters(bounds, zoom).map((feature) => createPin(clusterIndex, feature));
}

/** Returns the viewport that is centered on a cluster and shows it split. */
export function getExpansionViewport({ lat, lng, expansionZoom }, viewport, width) {
  // The extra half level keeps a rounding of the map's zoom from merging the pins again.
  const factor = 2 ** (getZoom(viewport, width) - expansionZoom - 0.5);
  return { ...scaleViewport(viewport, factor), lat, lng };
}
