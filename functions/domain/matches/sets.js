import { getTeam } from './lineup.js';

export function areSetsEqual(sets, otherSets) {
  return (
    sets.length === otherSets.length &&
    sets.every(({ a, b }, index) => a === otherSets[index].a && b === otherSets[index].b)
  );
}

// U+2060, the word joiner, prevents a line break after the dash.
const NO_BREAK_DASH = '–\u2060';

/** Returns "6–3, 4–6", with the games of `team` first. */
export function formatSets(sets, team) {
  return sets.map(({ a, b }) => (team === 'B' ? [b, a] : [a, b]).join(NO_BREAK_DASH)).join(', ');
}

/** Formats the result as its submitter would say it. */
export function formatSubmittedSets(match) {
  return formatSets(match.sets, getTeam(match, match.submittedBy));
}
