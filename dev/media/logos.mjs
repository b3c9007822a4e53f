import { drawAt, drawBall, drawPalm, drawRacket, repeatShape } from './shapes.mjs';

const drawLogo = (color, content) => `<rect width="100%" height="100%" fill="${color}"/>${content}`;

const drawWaves = (color) =>
  repeatShape(
    3,
    (index) =>
      `<path d="M52 ${150 + index * 22}q19-16 38 0t38 0t38 0t38 0" fill="none" stroke="${color}" stroke-width="10" stroke-linecap="round"/>`,
  );

const CROSSED_RACKETS = [-1, 1]
  .map((side) =>
    drawAt(
      { x: 128 + side * 42, y: 104, scale: 0.38, angle: side * 36 },
      drawRacket('#FFF', '#FFCC00'),
    ),
  )
  .join('');

/** Each emblem stays inside the circle that an avatar crops to. */
export const LOGOS = {
  width: 256,
  height: 256,
  drawings: [
    drawLogo('#123C8C', drawBall(128, 88, 38) + drawWaves('#FFF')),
    drawLogo('#E4572E', CROSSED_RACKETS),
    drawLogo(
      '#0F5C46',
      `${drawBall(174, 80, 24)}<path d="M44 182L104 74L138 134L158 112L212 182Z" fill="#FFF"/><path d="M104 74L138 134L112 182H86L110 130Z" fill="#9FD8C2"/>`,
    ),
    drawLogo(
      '#14161F',
      `<path d="M128 40L198 62V128Q198 186 128 220Q58 186 58 128V62Z" fill="#FFCC00"/><path d="M140 68L94 138H124L114 190L164 114H132Z" fill="#14161F"/>`,
    ),
    drawLogo(
      '#FFE9C2',
      `<circle cx="128" cy="128" r="88" fill="#FF8A5B"/>${drawAt({ x: 108, y: 212, scale: 0.58 }, drawPalm('#14403A'))}${drawBall(166, 160, 20)}`,
    ),
    drawLogo(
      '#5B2A9D',
      `<path d="M84 52H172V204H84ZM84 82H172M84 174H172M128 82V174M70 128H186" fill="none" stroke="#FFF" stroke-width="8" stroke-linejoin="round" stroke-linecap="round"/>${drawBall(172, 78, 22)}`,
    ),
  ],
};
