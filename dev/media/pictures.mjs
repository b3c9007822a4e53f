import { drawDay, drawHall, drawNight, drawSunset } from './backdrops.mjs';
import {
  createProjection,
  drawCourt,
  drawFloodlights,
  drawNet,
  drawShot,
  getRallyPoint,
} from './court.mjs';
import {
  drawAt,
  drawBall,
  drawConfetti,
  drawGradient,
  drawPlayer,
  drawRacket,
  drawTrophy,
  repeatShape,
} from './shapes.mjs';

const PHOTO_SIZE = { width: 1080, height: 810 };
export const STORY_SIZE = { width: 720, height: 1280 };

const SETTINGS = {
  sunset: { drawBackdrop: drawSunset, turf: '#1F5FD0', frame: '#130F2B', isLit: true },
  night: { drawBackdrop: drawNight, turf: '#1F5FD0', frame: '#04071A', isLit: true },
  day: { drawBackdrop: drawDay, turf: '#1E9E68', frame: '#FFFFFF' },
  hall: { drawBackdrop: drawHall, turf: '#C8553D', frame: '#121214' },
};
const OUTFITS = [
  { shirt: '#FFCC00', skin: '#E8B38C' },
  { shirt: '#FFCC00', skin: '#8D5A3B' },
  { shirt: '#FFFFFF', skin: '#C68B62' },
  { shirt: '#FFFFFF', skin: '#F1C6A5' },
];
/** The [x, depth] of each player, in the order of `OUTFITS`. */
const PLAYER_POSITIONS = [
  [-2.7, 4.6],
  [2.6, 6.4],
  [-1.7, 13.5],
  [2.9, 16.5],
];

function drawMatch({ size, setting, camera, phase, hasPlayers = false }) {
  const project = createProjection(camera);
  const players = PLAYER_POSITIONS.map(([courtX, depth], index) => {
    const [x, y, scale] = project([courtX, 0, depth]);
    return hasPlayers ? drawAt({ x, y, scale: scale / 100 }, drawPlayer(OUTFITS[index])) : '';
  });
  const trail = Array.from({ length: 18 }, (_, index) => getRallyPoint(1 + phase - index * 0.011));
  return [
    setting.drawBackdrop({ ...size, horizon: camera.center[1] }),
    drawCourt(project, setting),
    setting.isLit ? drawFloodlights(project, setting.frame) : '',
    ...players.slice(2),
    drawNet(project),
    ...players.slice(0, 2),
    drawShot(project, trail),
  ].join('');
}

function drawPhotoMatch(setting, { offsetX = 0, cameraHeight = 3.6, ...options }) {
  const camera = {
    center: [540 + offsetX * 45, 330],
    focalLength: 900,
    distance: 5.5,
    cameraHeight,
    offsetX,
  };
  return drawMatch({ size: PHOTO_SIZE, setting, camera, ...options });
}

function drawStoryMatch(setting, { distance = 4.5, cameraHeight = 3.4, ...options }) {
  const camera = { center: [360, 500], focalLength: 1250, distance, cameraHeight };
  return drawMatch({ size: STORY_SIZE, setting, camera, ...options });
}

function drawTopView() {
  const drawCourtPlan = (
    turf,
  ) => `<rect x="-400" y="-200" width="800" height="400" fill="${turf}" stroke="#0C1020" stroke-width="10"/>
    <path d="M-280-195V195M280-195V195M-292 0H292" stroke="#FFF" stroke-width="4"/>
    <path d="M12-195V195" stroke="#000" stroke-width="24" opacity=".18"/><path d="M0-212V212" stroke="#FFF" stroke-width="7"/>`;
  const players = [
    [-310, 100],
    [-150, -95],
    [130, 105],
    [320, -90],
  ].map(([x, y], index) =>
    drawAt(
      { x, y, angle: x > 0 ? 190 : -10 },
      `<ellipse cx="12" cy="10" rx="22" ry="24" opacity=".2"/>
      <ellipse rx="12" ry="24" fill="${OUTFITS[index].shirt}"/><circle r="11" fill="#1F1512"/>
      ${drawAt({ x: 38, y: 34, scale: 0.12, angle: 110 }, drawRacket('#FF6B61', '#FFF'))}`,
    ),
  );
  const mainCourt = `${drawCourtPlan('#1F5FD0')}${players.join('')}
    <path d="M-262 122Q0 40 226-70" fill="none" stroke="#FFCC00" stroke-width="5" stroke-linecap="round" stroke-dasharray="1 16"/>${drawBall(236, -74, 11)}`;
  const neighbors = [-480, 480].map((y) => drawAt({ x: 0, y }, drawCourtPlan('#1E9E68')));
  return `${drawGradient(['#E58B62', '#D06B4A'])}${drawAt({ x: 540, y: 405, angle: -14, scale: 1.08 }, mainCourt + neighbors.join(''))}`;
}

function drawCloseUp({ width, height }, turfColors, racketColors) {
  const [x, y] = [width * 0.46, height * 0.42];
  const balls = [
    [0.76, 0.68],
    [0.84, 0.17],
  ].map(
    ([ratioX, ratioY]) =>
      `<circle cx="${width * ratioX + 14}" cy="${height * ratioY + 16}" r="58" opacity=".25"/>${drawBall(width * ratioX, height * ratioY, 58)}`,
  );
  return `${drawGradient(turfColors)}
    <path d="M-20 ${height * 0.62}L${width + 20} ${height * 0.92}" stroke="#FFF" stroke-width="40" opacity=".92"/>
    <g style="filter: drop-shadow(16px 20px 8px #0006)">${drawAt({ x, y, scale: 1.95, angle: 34 }, drawRacket(...racketColors))}</g>${balls.join('')}`;
}

function drawCelebration({ width, height }, colors, subject) {
  const rays = repeatShape(12, (index) =>
    drawAt(
      { x: width / 2, y: height * 0.45, angle: index * 30 },
      '<path d="M0 0L-130-1000H130Z" fill="#FFF" opacity=".05"/>',
    ),
  );
  return `${drawGradient(colors)}${rays}<circle cx="50%" cy="45%" r="420" fill="url(#glow)" opacity=".6"/>
    ${drawConfetti(width, height * 0.8)}<rect y="80%" width="100%" height="20%" fill="#000" opacity=".35"/>
    ${drawAt({ x: width / 2, y: height * 0.86 }, subject)}`;
}

function drawPodium() {
  const steps = [
    { rank: 2, x: -270, height: 150 },
    { rank: 3, x: 270, height: 110 },
    { rank: 1, x: 0, height: 210 },
  ];
  return steps
    .map(({ rank, x, height }) => {
      const outfits = rank === 1 ? OUTFITS.slice(0, 2) : OUTFITS.slice(2);
      const pair = outfits.map((outfit, index) =>
        drawAt({ x: x - 66 + index * 118, y: -height, scale: 1.45 }, drawPlayer(outfit)),
      );
      return `${pair.join('')}<rect x="${x - 135}" y="${-height}" width="270" height="${height}" rx="8" fill="${rank === 1 ? '#FFCC00' : '#EEF0F4'}"/>
        <text x="${x}" y="${32 - height / 2}" font-family="Outfit" font-size="92" text-anchor="middle" fill="#14161F">${rank}</text>`;
    })
    .join('');
}

const TROPHY =
  drawAt({ x: 0, y: 0, scale: 2.1 }, drawTrophy()) +
  drawBall(-215, -40, 40) +
  drawBall(220, -30, 40);

export const drawRallyFrame = (phase) => drawStoryMatch(SETTINGS.night, { phase });

export const PHOTOS = {
  ...PHOTO_SIZE,
  drawings: [
    drawPhotoMatch(SETTINGS.sunset, { phase: 0.22 }),
    drawPhotoMatch(SETTINGS.night, { phase: 0.72, offsetX: 2, hasPlayers: true }),
    drawPhotoMatch(SETTINGS.day, {
      phase: 0.2,
      offsetX: -1.5,
      cameraHeight: 4.6,
      hasPlayers: true,
    }),
    drawPhotoMatch(SETTINGS.hall, { phase: 0.7, hasPlayers: true }),
    drawTopView(),
    drawCloseUp(PHOTO_SIZE, ['#2B74F0', '#153F9C'], ['#FF6B61', '#FFCC00']),
    drawCelebration(PHOTO_SIZE, ['#1B1145', '#5B2A9D'], TROPHY),
    drawCelebration(PHOTO_SIZE, ['#053B44', '#0E8C85'], drawPodium()),
  ],
};

export const STORIES = {
  ...STORY_SIZE,
  drawings: [
    drawStoryMatch(SETTINGS.sunset, { phase: 0.22 }),
    drawStoryMatch(SETTINGS.day, { distance: 8, cameraHeight: 6, phase: 0.7, hasPlayers: true }),
    drawCloseUp(STORY_SIZE, ['#22B076', '#0D6544'], ['#F4F4F0', '#2B74F0']),
    drawCelebration(
      STORY_SIZE,
      ['#4A0D2B', '#D6453D'],
      drawAt({ x: 0, y: -40, scale: 1.2 }, TROPHY),
    ),
  ],
};
