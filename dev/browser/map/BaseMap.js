import { getOffsetOf } from './camera';
import mapData from './mapData.json';
import { getUnitsPerKilometer } from './projection.mjs';

const MAX_TOWN_COUNT = 400;
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_MARGIN = { x: 26, y: 44 };
const MAJOR_TOWN_THOUSANDS = 100;

function listVisibleTowns(camera, { width, height }) {
  return mapData.towns
    .map(([name, lat, lng, thousands]) => ({
      name,
      lat,
      lng,
      thousands,
      ...getOffsetOf(camera, { lat, lng }),
    }))
    .filter(({ x, y }) => Math.abs(x) < width * 0.6 && Math.abs(y) < height * 0.6)
    .slice(0, MAX_TOWN_COUNT);
}

function areLabelsOverlapping(first, second) {
  const minDistanceX =
    ((first.name.length + second.name.length) * LABEL_CHARACTER_WIDTH) / 2 + LABEL_MARGIN.x;
  return (
    Math.abs(first.x - second.x) < minDistanceX && Math.abs(first.y - second.y) < LABEL_MARGIN.y
  );
}

/** `towns` is sorted by population, so the larger town wins an overlap. */
function selectLabeledTowns(towns) {
  const labeledTowns = [];
  for (const town of towns) {
    if (!labeledTowns.some((other) => areLabelsOverlapping(town, other))) {
      labeledTowns.push(town);
    }
  }
  return labeledTowns;
}

const getTownKey = ({ name, lat, lng }) => `${name} ${lat} ${lng}`;

/** Land, towns as discs sized by population, their labels, and the optional `circle`. */
export function BaseMap({ camera, size, circle }) {
  const { width, height } = size;
  const towns = listVisibleTowns(camera, size);
  const getRadius = (radiusKm, lat) => radiusKm * getUnitsPerKilometer(lat) * camera.scale;
  const circleOffset = circle && getOffsetOf(camera, circle);

  return (
    <svg aria-hidden viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <path
        className="map-land"
        d={mapData.landPath}
        transform={`scale(${camera.scale}) translate(${-camera.x} ${-camera.y})`}
      />
      {towns.map((town) => (
        <circle
          key={getTownKey(town)}
          className="map-town"
          cx={town.x}
          cy={town.y}
          r={getRadius(0.45 * town.thousands ** 0.35, town.lat)}
        />
      ))}
      {selectLabeledTowns(towns).map((town) => (
        <text
          key={getTownKey(town)}
          x={town.x}
          y={town.y}
          fontSize={town.thousands >= MAJOR_TOWN_THOUSANDS ? 13 : 11}
        >
          {town.name}
        </text>
      ))}
      {circle && (
        <circle
          cx={circleOffset.x}
          cy={circleOffset.y}
          r={getRadius(circle.radiusKm, circle.lat)}
          fill={circle.fillColor}
          stroke={circle.strokeColor}
          strokeWidth={2}
        />
      )}
    </svg>
  );
}
