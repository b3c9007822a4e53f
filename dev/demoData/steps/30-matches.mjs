import { acceptInvitation } from '../../../functions/domain/matches/transitions.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { buildMatch } from '../../../functions/testing/buildMatch.js';
import { writeDocuments } from '../writeDocuments.mjs';

const THREE_SETS = [
  { a: 6, b: 4 },
  { a: 3, b: 6 },
  { a: 7, b: 5 },
];
const EVENING_OFFSET_MS = 17.5 * HOUR_MS;

function listAccountMatches({ camille, leo, hugo, ines, sarah, yanis }) {
  return {
    draft: { players: [camille], dayOffset: 9 },
    invited: { players: [hugo, ines, camille, sarah], dayOffset: 3, acceptedBy: [ines] },
    ready: { players: [camille, leo, hugo, ines], dayOffset: 1, goldenPoint: true },
    in_progress: { players: [camille, ines, leo, yanis], dayOffset: -1 },
    pending_validation: {
      players: [hugo, ines, camille, leo],
      dayOffset: -2,
      goldenPoint: true,
      sets: THREE_SETS.map(({ a, b }) => ({ a: b, b: a })),
    },
    disputed: { players: [camille, sarah, leo, hugo], dayOffset: -3, sets: THREE_SETS },
    cancelled: { players: [leo, camille, hugo, yanis], dayOffset: 2 },
  };
}

function listOpenMatches([first, second, third, fourth, fifth, sixth]) {
  return [
    { players: [first, second, third], acceptedBy: [second, third], openSlotIndexes: [3] },
    { players: [fourth, fifth], acceptedBy: [fifth], openSlotIndexes: [2, 3] },
    { players: [sixth], openSlotIndexes: [1, 2, 3] },
  ].map((match, index) => ({ ...match, state: 'invited', dayOffset: 2 * index + 2 }));
}

export async function seed({ db, currentTime }, { players, clubs }) {
  const [camille, leo, hugo, ines, sarah, yanis, ...otherPlayers] = players;
  const peers = otherPlayers.filter(
    ({ region, level }) => region === camille.region && Math.abs(level - camille.level) <= 0.5,
  );
  const matchesById = [
    ...Object.entries(listAccountMatches({ camille, leo, hugo, ines, sarah, yanis })).map(
      ([state, match]) => [`demo-match-${state}`, { ...match, state }],
    ),
    ...listOpenMatches(peers).map((match, index) => [`demo-match-open-${index + 1}`, match]),
  ];
  const todayEvening = currentTime - (currentTime % DAY_MS) + EVENING_OFFSET_MS;

  const entries = matchesById.map(([id, { dayOffset, acceptedBy = [], ...fields }], index) => {
    const club = clubs[index % 2];
    const match = buildMatch({
      ...fields,
      currentTime: currentTime - 20 * HOUR_MS,
      scheduledAt: todayEvening + dayOffset * DAY_MS,
      clubId: club.id,
      venueText: club.name,
    });
    const acceptedIds = acceptedBy.map((player) => player.id);
    return [`matches/${id}`, acceptedIds.reduce(acceptInvitation, match)];
  });
  await writeDocuments(db, entries);
}
