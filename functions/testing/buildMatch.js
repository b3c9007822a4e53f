import { calculateEloDelta, calculateTeamRating } from '../domain/elo.js';
import { getTeam, SLOT_INDEXES } from '../domain/matches/lineup.js';
import {
  acceptInvitation,
  cancelMatch,
  createMatchDocument,
  markValidated,
  recordVote,
  saveScore,
  submitResult,
} from '../domain/matches/transitions.js';

export const WINNING_SETS = [
  { a: 6, b: 3 },
  { a: 6, b: 4 },
];

function buildPointsResult(match, players) {
  const points = players.map((player) => player.points);
  const [pointsA, pointsB] = [points.slice(0, 2), points.slice(2)];
  const delta =
    match.winner === 'A'
      ? calculateEloDelta(pointsA, pointsB)
      : calculateEloDelta(pointsB, pointsA);
  const changes = players.map((player) => {
    const signedDelta = getTeam(match, player.id) === match.winner ? delta : -delta;
    return { userId: player.id, delta: signedDelta, pointsAfter: player.points + signedDelta };
  });
  const [ratingA, ratingB] = [pointsA, pointsB].map(calculateTeamRating);
  return { ratingA, ratingB, delta, changes };
}

/**
 * Returns a match that reached `state` through the domain's transitions, with `fields` on top.
 * `players` fill the slots in order (null leaves one empty). The first one creates the match and
 * submits `sets` at `currentTime`, and the third one disputes or confirms them.
 */
export function buildMatch({ players, state = 'ready', currentTime = 0, ...fields }) {
  const { sets, openSlotIndexes = [] } = fields;
  const slots = SLOT_INDEXES.map((index) => players[index]?.id ?? '');
  const details = {
    scheduledAt: currentTime,
    venueText: 'Padel du Port',
    clubId: null,
    goldenPoint: false,
    slots,
    openSlotIndexes,
  };
  const entry = { operationId: 'first-entry', userId: slots[0], currentTime };
  const buildVote = (vote, reason) => ({ userId: slots[2], vote, reason, at: currentTime });

  const create = () => createMatchDocument({ creator: players[0], details, currentTime });
  const accept = () => slots.slice(1).reduce(acceptInvitation, create());
  const submit = () => submitResult(accept(), { ...entry, sets: sets ?? WINNING_SETS });
  const builders = {
    draft: create,
    invited: create,
    ready: accept,
    in_progress: () => saveScore(accept(), { ...entry, sets: sets ?? WINNING_SETS.slice(0, 1) }),
    pending_validation: submit,
    disputed: () => recordVote(submit(), buildVote('dispute', 'Le dernier set était à 5–7.')),
    validated: () =>
      markValidated(recordVote(submit(), buildVote('confirm', null)), {
        pointsResult: buildPointsResult(submit(), players),
        currentTime,
      }),
    cancelled: () => cancelMatch(create()),
  };
  return { ...builders[state](), ...fields };
}
