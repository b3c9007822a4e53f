// Draws a 10 × 20 m padel court in perspective. Points are [x, height, depth] in meters.
import { drawBall } from './shapes.mjs';

const createRange = (start, end, step) =>
  Array.from({ length: Math.round((end - start) / step) + 1 }, (_, index) => start + index * step);

/** The camera stands `distance` behind the near wall. `center` is its vanishing point in pixels. */
export function createProjection({ center, focalLength, cameraHeight, distance, offsetX = 0 }) {
  return ([x, height, depth]) => {
    const scale = focalLength / (depth + distance);
    return [center[0] + (x - offsetX) * scale, center[1] + (cameraHeight - height) * scale, scale];
  };
}

function createPen(project) {
  const formatPoints = (points) => points.map((point) => project(point).slice(0, 2)).join(' ');
  return {
    fill: (points, color, opacity = 1) =>
      `<polygon points="${formatPoints(points)}" fill="${color}" opacity="${opacity}"/>`,
    stroke: (points, color, meters, opacity = 1) =>
      `<polyline points="${formatPoints(points)}" fill="none" stroke="${color}" opacity="${opacity}"
        stroke-width="${meters * project(points[0])[2]}" stroke-linecap="round" stroke-linejoin="round"/>`,
  };
}

const getFloorCorners = (left, right, near, far) => [
  [left, 0, near],
  [right, 0, near],
  [right, 0, far],
  [left, 0, far],
];
const getWallCorners = ([x1, depth1], [x2, depth2], height) => [
  [x1, 0, depth1],
  [x1, height, depth1],
  [x2, height, depth2],
  [x2, 0, depth2],
];

export function drawCourt(project, { turf, frame }) {
  const { fill, stroke } = createPen(project);
  const drawPanel = (start, end, height) => {
    const corners = getWallCorners(start, end, height);
    return (
      fill(corners, '#DCEBFF', 0.13) +
      stroke(corners, frame, 0.09) +
      stroke(
        [
          [start[0], 3, start[1]],
          [end[0], 3, end[1]],
        ],
        frame,
        0.05,
      )
    );
  };
  const getSideHeight = (depth) => (depth < 2 || depth >= 18 ? 4 : 3);
  return [
    fill(getFloorCorners(-5, 5, 0, 20), turf),
    ...createRange(0, 16, 4).map((depth) =>
      fill(getFloorCorners(-5, 5, depth, depth + 2), '#FFF', 0.035),
    ),
    ...[3, 17].map((depth) => fill(getFloorCorners(-5, 5, depth - 0.07, depth + 0.07), '#FFF')),
    fill(getFloorCorners(-0.04, 0.04, 2.7, 17.3), '#FFF'),
    ...createRange(-5, 3, 2).map((x) => drawPanel([x, 20], [x + 2, 20], 4)),
    ...[-5, 5].flatMap((x) =>
      createRange(0, 18, 2).map((depth) =>
        drawPanel([x, depth], [x, depth + 2], getSideHeight(depth)),
      ),
    ),
  ].join('');
}

export function drawNet(project) {
  const { fill, stroke } = createPen(project);
  return [
    fill(getFloorCorners(-5, 5, 9.2, 10), '#000', 0.12),
    fill(getWallCorners([-5, 10], [5, 10], 0.9), '#050A1E', 0.4),
    ...createRange(-5, 5, 0.125).map((x) =>
      stroke(
        [
          [x, 0, 10],
          [x, 0.88, 10],
        ],
        '#050A1E',
        0.014,
        0.6,
      ),
    ),
    ...createRange(0, 0.75, 0.125).map((height) =>
      stroke(
        [
          [-5, height, 10],
          [5, height, 10],
        ],
        '#050A1E',
        0.014,
        0.6,
      ),
    ),
    stroke(
      createRange(-5, 5, 1).map((x) => [x, 0.87 + x * x * 0.003, 10]),
      '#FFF',
      0.08,
    ),
  ].join('');
}

export function drawFloodlights(project, frame) {
  const { stroke } = createPen(project);
  const drawFloodlight = (x, depth) => {
    const lamp = [x * 0.84, 6.2, depth];
    const [lampX, lampY, scale] = project(lamp);
    return `${stroke([[x, 0, depth], [x, 5.8, depth], lamp], frame, 0.11)}
      <circle cx="${lampX}" cy="${lampY}" r="${scale * 1.7}" fill="url(#glow)"/>
      ${stroke(
        [
          [lamp[0] - 0.22, 6.15, depth],
          [lamp[0] + 0.22, 6.15, depth],
        ],
        '#FFF',
        0.17,
      )}`;
  };
  return [-5.1, 5.1].flatMap((x) => [16, 7].map((depth) => drawFloodlight(x, depth))).join('');
}

/** Draws the ball at `points[0]` with its shadow, and a dotted trail through the other points. */
export function drawShot(project, points) {
  const [ballX, , ballDepth] = points[0];
  const [shadowX, shadowY, scale] = project([ballX, 0, ballDepth]);
  const [x, y] = project(points[0]);
  const dots = points.slice(1).map((point, index) => {
    const [dotX, dotY, dotScale] = project(point);
    return `<circle cx="${dotX}" cy="${dotY}" r="${dotScale * 0.04}" fill="#FFCC00" opacity="${1 - index / points.length}"/>`;
  });
  return `<ellipse cx="${shadowX}" cy="${shadowY}" rx="${scale * 0.2}" ry="${scale * 0.06}" opacity=".3"/>
    ${dots.join('')}${drawBall(x, y, scale * 0.17)}`;
}

/** A rally of two shots. `phase` has a period of 1, which makes the clip loop. */
export function getRallyPoint(phase) {
  const shotIndex = Math.floor(phase * 2);
  const progress = phase * 2 - shotIndex;
  const ends = [
    [-1.1, 2.5],
    [2.4, 18],
  ];
  const [start, end] = shotIndex % 2 === 0 ? ends : ends.toReversed();
  const bounceProgress = 0.76;
  const ratio = progress / bounceProgress;
  const height =
    ratio < 1
      ? (1 - ratio) * (1 + 9 * ratio)
      : Math.sin(((progress - bounceProgress) / (1 - bounceProgress)) * (Math.PI / 2));
  return [
    start[0] + (end[0] - start[0]) * progress,
    height + 0.1,
    start[1] + (end[1] - start[1]) * progress,
  ];
}
