import { LEVELS } from '../profile.js';

const DEFAULT_LEVEL_TOLERANCE = 0.5;

export function getDefaultLevelRange(level) {
  return {
    minLevel: Math.max(level - DEFAULT_LEVEL_TOLERANCE, LEVELS[0]),
    maxLevel: Math.min(level + DEFAULT_LEVEL_TOLERANCE, LEVELS.at(-1)),
  };
}

/** `side` is 'left', 'right' or null. A player of both sides suits either. */
export function createPartnerParameters({ region, minLevel, maxLevel, side }) {
  return {
    region,
    levels: LEVELS.filter((level) => level >= minLevel && level <= maxLevel),
    sides: side && [side, 'both'],
  };
}
