// What lies behind a court. Each function takes the picture's size and the horizon's y, in pixels.
import { drawAt, drawGradient, drawPalm, getNoise, repeatShape } from './shapes.mjs';

const drawGround = (horizon, color) =>
  `<rect y="${horizon}" width="100%" height="100%" fill="${color}"/>`;

function drawHills({ width, horizon }, color, hillHeight) {
  const curve = `q${width * 0.18} ${-hillHeight} ${width * 0.42} ${-hillHeight * 0.1}t${width * 0.3} 0t${width * 0.3} ${-hillHeight * 0.5}`;
  return `<path d="M0 ${horizon + 1}v${-hillHeight * 0.5}${curve}V${horizon + 1}Z" fill="${color}"/>`;
}

export function drawSunset(layout) {
  const { width, horizon } = layout;
  return `${drawGradient(['#241A52', '#7B3566', '#E8705A', '#FFC27A'], horizon)}
    <circle cx="${width * 0.62}" cy="${horizon - 80}" r="260" fill="url(#glow)"/>
    <circle cx="${width * 0.62}" cy="${horizon - 80}" r="62" fill="#FFE9B0"/>
    ${drawHills(layout, '#7A3A62', 70)}${drawGround(horizon, '#2A2148')}`;
}

export function drawNight({ width, horizon }) {
  const stars = repeatShape(
    60,
    (index) =>
      `<circle cx="${getNoise(index + 1) * width}" cy="${getNoise(index + 70) * horizon * 0.8}" r="${0.6 + getNoise(index + 140)}" fill="#FFF" opacity=".7"/>`,
  );
  const buildings = repeatShape(24, (index) => {
    const top = horizon - 30 - getNoise(index + 7) * 90;
    const windows = repeatShape(9, (windowIndex) =>
      getNoise(index * 9 + windowIndex) > 0.62
        ? `<rect x="${index * 52 + 8 + (windowIndex % 3) * 13}" y="${top + 8 + Math.floor(windowIndex / 3) * 14}" width="5" height="6" fill="#FFD66B" opacity=".7"/>`
        : '',
    );
    return `<rect x="${index * 52}" y="${top}" width="48" height="130" fill="#121B42"/>${windows}`;
  });
  return `${drawGradient(['#050920', '#14205A', '#33408F'], horizon)}${stars}${buildings}${drawGround(horizon, '#0C1436')}`;
}

export function drawDay(layout) {
  const { width, horizon } = layout;
  const cloud =
    '<path d="M0 0a26 26 0 0 1 18-44a40 40 0 0 1 74-10a28 28 0 0 1 36 54Z" fill="#FFF" opacity=".9"/>';
  const palms = [0.05, 0.17, 0.8, 0.94].map((ratio, index) =>
    drawAt(
      { x: width * ratio, y: horizon + 90, scale: 1.15 + (index % 2) * 0.3 },
      drawPalm('#17694A'),
    ),
  );
  return `${drawGradient(['#2E9BEA', '#8FD3FA', '#E4F6FF'], horizon)}
    ${drawAt({ x: width * 0.3, y: horizon * 0.4 }, cloud)}${drawAt({ x: width * 0.6, y: horizon * 0.62, scale: 0.7 }, cloud)}
    ${drawGround(horizon, '#1FA8C9')}${drawGround(horizon + 46, '#F2DDB0')}${palms.join('')}`;
}

export function drawHall({ width, horizon }) {
  const trusses = repeatShape(5, (index) => {
    const y = horizon - 90 - index * index * 13 - index * 26;
    const spread = width * (0.1 + index * 0.035);
    const lamps = [-1, 1].map((side) => {
      const x = width / 2 + side * spread;
      return `<circle cx="${x}" cy="${y}" r="${40 + index * 12}" fill="url(#glow)"/>
        <rect x="${x - 20 - index * 5}" y="${y - 3}" width="${40 + index * 10}" height="${5 + index}" rx="3" fill="#FFF"/>`;
    });
    return `<path d="M0 ${y + 50}Q${width / 2} ${y - 70} ${width} ${y + 50}" fill="none" stroke="#B98552" stroke-width="${7 + index * 3}"/>${lamps.join('')}`;
  });
  const windows = repeatShape(
    14,
    (index) =>
      `<rect x="${index * 92 + 6}" y="${horizon - 6}" width="80" height="62" fill="#9CC7DA" opacity=".55"/>`,
  );
  return `${drawGradient(['#231A17', '#54402F'])}${trusses}${windows}${drawGround(horizon + 90, '#2C2A2E')}`;
}
