import { splitIntoChunks } from '../../../functions/domain/collections.js';
import { calculateWinProbability } from '../../../functions/domain/elo.js';
import { getMonthStart, listChartMonths } from '../../../functions/domain/ranking/months.js';
import {
  createSnapshotBuilder,
  SNAPSHOT_PROGRESS_PATH,
} from '../../../functions/domain/ranking/snapshot.js';
import { getCalendarDate, getInstant, getMonth, HOUR_MS } from '../../../functions/domain/time.js';
import {
  calculateResultDocuments,
  listDocuments,
} from '../../../functions/testing/resultDocuments.js';
import { createRandom } from '../createRandom.mjs';
import { writeDocuments } from '../writeDocuments.mjs';

const CAMILLE_ID = 'demo-camille';
// Camille's wins and losses, one word per month.
const CAMILLE_OUTCOMES = 'WLW WWL LWLL WWW WLW LWLL WWLW WWLL LWLW WWLW WLWLW WLWW'.split(' ');
const FRIEND_MATCH_COUNT = 160;
const MATCHES_PER_OTHER_PLAYER = 1.5;
const EVENING_TIMES = ['17:00', '18:00', '18:30', '19:30', '20:00'];
const GROUP_SIZE = 8;
const UNRANKED_INTERVAL = 25;
const VALIDATION_DELAY_MS = 2 * HOUR_MS;
const ACCOUNT_STRENGTHS = { 'demo-manager': 1950, 'demo-organizer': 1800, 'demo-ines': 1700 };

/** The hidden rating that decides a player's results. */
function getStrength({ id, level }) {
  return ACCOUNT_STRENGTHS[id] ?? 600 + level * 130;
}

function createSets(random, isTeamAWinner) {
  const setWins = random.helpers.weightedArrayElement([
    { value: [true, true], weight: 6 },
    { value: [true, false, true], weight: 2 },
    { value: [false, true, true], weight: 2 },
  ]);
  return setWins.map((isWonByWinner) => {
    const loserGames = random.helpers.arrayElement([1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 6]);
    const winnerGames = loserGames < 5 ? 6 : 7;
    return isWonByWinner === isTeamAWinner
      ? { a: winnerGames, b: loserGames }
      : { a: loserGames, b: winnerGames };
  });
}

/** Returns a time of the period, in the evening of its day when the period includes it. */
function pickStartTime(random, startTime, endTime) {
  const time = random.number.int({ min: startTime, max: Math.max(startTime, endTime - 1) });
  const clockTime = random.helpers.arrayElement(EVENING_TIMES);
  const evening = getInstant(getCalendarDate(time), clockTime);
  return evening >= startTime && evening < endTime ? evening : time;
}

function createMatch(random, { players, clubs, scheduledAt, isTeamAWinner }) {
  const [creator] = players;
  const nearbyClubs = clubs.filter(({ region }) => region === creator.region).slice(0, 4);
  const club = random.datatype.boolean(0.6)
    ? clubs.find(({ id }) => id === creator.homeClubId)
    : random.helpers.arrayElement(nearbyClubs);
  const [teamA, teamB] = splitIntoChunks(players, 2);
  const getTeamStrength = (team) => (getStrength(team[0]) + getStrength(team[1])) / 2;
  const winProbability = calculateWinProbability(getTeamStrength(teamA), getTeamStrength(teamB));

  return {
    teamA: teamA.map(({ id }) => id),
    teamB: teamB.map(({ id }) => id),
    sets: createSets(random, isTeamAWinner ?? random.datatype.boolean(winProbability)),
    scheduledAt,
    clubId: club.id,
    venueText: club.name,
    region: creator.region,
    level: creator.level,
    goldenPoint: random.datatype.boolean(),
  };
}

function createCamilleMatches(random, { camille, friends, clubs, months, currentTime }) {
  const partners = [friends[0], friends[0], friends[0], friends[5], friends[6]];
  return months.flatMap((month, monthIndex) => {
    const outcomes = [...CAMILLE_OUTCOMES[monthIndex]];
    const monthStart = getMonthStart(month);
    const slotMs = (Math.min(getMonthStart(month, 1), currentTime) - monthStart) / outcomes.length;
    const getSlotStart = (index) => monthStart + Math.floor(index * slotMs);
    return outcomes.map((outcome, index) => {
      const partner = random.helpers.arrayElement(partners);
      const rivals = friends.slice(1, 9).filter((friend) => friend !== partner);
      return createMatch(random, {
        players: [camille, partner, ...random.helpers.arrayElements(rivals, 2)],
        clubs,
        scheduledAt: pickStartTime(random, getSlotStart(index), getSlotStart(index + 1)),
        isTeamAWinner: outcome === 'W',
      });
    });
  });
}

function createMatches({ players, clubs, follows }, months, currentTime) {
  const random = createRandom(20);
  const camille = players.find(({ id }) => id === CAMILLE_ID);
  const friends = players.filter(({ id }) =>
    follows.some(({ followerId, targetId }) => followerId === CAMILLE_ID && targetId === id),
  );
  const otherPlayers = players
    .filter((player) => player !== camille && !friends.includes(player))
    .filter((_player, index) => index % UNRANKED_INTERVAL !== 0);
  const groups = clubs
    .map((club) => otherPlayers.filter(({ homeClubId }) => homeClubId === club.id))
    .flatMap((members) => splitIntoChunks(members, GROUP_SIZE))
    .filter((group) => group.length >= 4);

  const createGroupMatches = (group, matchCount) =>
    Array.from({ length: matchCount }, () =>
      createMatch(random, {
        players: random.helpers.arrayElements(group, 4),
        clubs,
        scheduledAt: pickStartTime(random, getMonthStart(months[0]), currentTime),
      }),
    );

  return [
    ...createCamilleMatches(random, { camille, friends, clubs, months, currentTime }),
    ...createGroupMatches(friends, FRIEND_MATCH_COUNT),
    ...groups.flatMap((group) =>
      createGroupMatches(group, group.length * MATCHES_PER_OTHER_PLAYER),
    ),
  ]
    .sort((left, right) => left.scheduledAt - right.scheduledAt)
    .map((match, index) => ({
      ...match,
      id: `demo-result-${String(index).padStart(4, '0')}`,
      validatedAt: Math.min(match.scheduledAt + VALIDATION_DELAY_MS, currentTime),
    }));
}

function createSnapshotEntries(players, documents, months) {
  const builders = months.map(createSnapshotBuilder);
  const changes = listDocuments(documents, 'pointsChanges');
  return players.flatMap(({ id }) => {
    const user = { id, ...documents.get(`users/${id}`) };
    const ownChanges = changes.filter(({ userId }) => userId === id);
    return builders.map((buildSnapshot) => buildSnapshot(user, ownChanges));
  });
}

export async function seed({ db, currentTime }, community) {
  const months = listChartMonths(getMonth(currentTime));
  const endedMonths = months.slice(0, -1);
  const matches = createMatches(community, months, currentTime);
  const documents = calculateResultDocuments(community.players, matches);

  await writeDocuments(db, [
    [SNAPSHOT_PROGRESS_PATH, { lastMonth: endedMonths.at(-1) }],
    ...documents,
    ...createSnapshotEntries(community.players, documents, endedMonths),
  ]);
}
