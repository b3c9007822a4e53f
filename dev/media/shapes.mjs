// SVG fragments. Each object is drawn around its own origin and positioned with `drawAt`.

export const DEFINITIONS = `<defs>
  <radialGradient id="glow"><stop stop-color="#FFF" stop-opacity=".75"/>
    <stop offset=".3" stop-color="#FFF" stop-opacity=".2"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient>
  <radialGradient id="ball" cx=".35" cy=".3" r=".8"><stop stop-color="#FFEE70"/><stop offset="1" stop-color="#F0B400"/></radialGradient>
  <linearGradient id="gold"><stop stop-color="#FFD94A"/><stop offset=".3" stop-color="#FFF0A6"/><stop offset="1" stop-color="#D99500"/></linearGradient>
</defs>`;

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

/** A deterministic value from 0 to 1, so that each run draws the same pictures. */
export const getNoise = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

export function drawAt({ x, y, scale = 1, angle = 0 }, content) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${content}</g>`;
}

export function drawGradient(colors, height = '100%') {
  const id = colors.join('').replaceAll('#', 'g');
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="${height}" fill="url(#${id})"/>`;
}

export function drawBall(x, y, radius) {
  return drawAt(
    { x, y, scale: radius / 10, angle: 30 },
    `<circle r="10" fill="url(#ball)"/>
    <path d="M-6.8-7Q-.5 0-6.8 7M6.8-7Q.5 0 6.8 7" fill="none" stroke="#FFFBE6" stroke-width=".9"/>`,
  );
}

export function drawRacket(faceColor, trimColor) {
  const holes = repeatShape(49, (index) => {
    const [x, y] = [(index % 7) - 3, Math.floor(index / 7) - 3];
    return Math.hypot(x, y) < 3.3
      ? `<circle cx="${x * 22}" cy="${y * 22 - 6}" r="5.5" fill="#0B0D14"/>`
      : '';
  });
  const gripLines = repeatShape(7, (index) => `<path d="M-14 ${196 + index * 14}l28-8"/>`);
  return `<path d="M0-112C70-112 108-62 106-4C104 60 44 104 15 180H-15C-44 104-104 60-106-4C-108-62-70-112 0-112ZM-27 108L0 152L27 108Z"
      fill="#14161F" fill-rule="evenodd"/>
    <ellipse cy="-5" rx="94" ry="96" fill="${faceColor}"/>
    <path d="M-94-5A94 96 0 0 0 72 57Q-30 60-94-5" fill="${trimColor}"/>${holes}
    <rect x="-15" y="176" width="30" height="116" rx="7" fill="#F4F4F0"/>
    <g stroke="#C9CBD1" stroke-width="2">${gripLines}</g>
    <rect x="-18" y="284" width="36" height="12" rx="5" fill="#14161F"/>`;
}

export function drawTrophy() {
  return `<path d="M-78-232H-122C-122-170-100-150-58-140M78-232H122C122-170 100-150 58-140" fill="none" stroke="#E8AC10" stroke-width="14" stroke-linejoin="round"/>
    <path d="M-86-260H86C86-160 60-122 14-106V-74L50-48H-50L-14-74V-106C-60-122-86-160-86-260Z" fill="url(#gold)"/>
    <rect x="-94" y="-270" width="188" height="16" rx="8" fill="#FFE680"/>
    <path d="M0-226L10-202L36-200L16-183L22-158L0-172L-22-158L-16-183L-36-200L-10-202Z" fill="#B87800"/>
    <rect x="-72" y="-50" width="144" height="50" rx="8" fill="#14161F"/>
    <rect x="-38" y="-34" width="76" height="18" rx="3" fill="url(#gold)"/>`;
}

/** A player 180 units tall, standing on the origin with the racket raised. */
export function drawPlayer({ shirt, skin }) {
  return `<ellipse rx="42" ry="7" opacity=".25"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-8-82L-19-46L-24-8M8-82L19-48L21-8" stroke="${skin}" stroke-width="12"/>
      <path d="M-16-136L-33-114L-28-92M16-136L38-146L47-170" stroke="${skin}" stroke-width="9"/>
      <path d="M-8-86L-14-66M8-86L14-66" stroke="#14161F" stroke-width="18"/>
      <path d="M-31-4H-22M20-4H30" stroke="#FFF" stroke-width="9"/>
      <path d="M-22-129L-13-138H13L24-140" stroke="${shirt}" stroke-width="13"/>
    </g>
    <rect x="-17" y="-144" width="34" height="60" rx="8" fill="${shirt}"/>
    <circle cy="-162" r="13" fill="${skin}"/><path d="M-13.5-161A13.5 14 0 1 1 13.5-161Q0-172-13.5-161" fill="#1F1512"/>
    ${drawAt({ x: 58, y: -202, scale: 0.14, angle: 20 }, drawRacket('#FFCC00', '#FFF'))}`;
}

export function drawPalm(color) {
  const leaves = repeatShape(7, (index) =>
    drawAt({ x: 12, y: -200, angle: index * 38 - 204 }, '<path d="M0 0Q40-24 84 6Q40-2 0 0"/>'),
  );
  return `<g fill="${color}"><path d="M-6 0Q-4-110 9-200H15Q6-110 7 0Z"/>${leaves}</g>`;
}

export function drawConfetti(width, height) {
  const colors = ['#FFCC00', '#FFF', '#FF6B61', '#5CC8FF', '#2ED573'];
  return repeatShape(70, (index) =>
    drawAt(
      {
        x: getNoise(index + 1) * width,
        y: getNoise(index + 100) * height,
        scale: 0.6 + getNoise(index + 200),
        angle: index * 47,
      },
      `<rect width="14" height="6" rx="2" fill="${colors[index % colors.length]}"/>`,
    ),
  );
}
