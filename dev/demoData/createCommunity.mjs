import { createGeohash } from '../../functions/domain/geo.js';
import { createUserDocument, SIDES } from '../../functions/domain/profile.js';
import { createSearchPrefixes } from '../../functions/domain/searchText.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { TEST_ACCOUNTS } from '../testAccounts.mjs';
import { createRandom } from './createRandom.mjs';
import { getDemoMediaUrl } from '../devServerUrls.mjs';

const PLAYER_COUNT = 300;
const COMMUNITY_AGE_MS = 380 * DAY_MS;
const HOME_REGION = 'Auvergne-Rhône-Alpes';

// Invented clubs in real towns.
const CLUBS = [
  ['canuts', 'Padel des Canuts', '12 rue des Tisseurs, Lyon', HOME_REGION, 45.774, 4.832],
  ['confluent', 'Club du Confluent', '3 quai des Saules, Oullins', HOME_REGION, 45.714, 4.807],
  [
    'gratte-ciel',
    'Gratte-Ciel Padel',
    '48 cours des Lobs, Villeurbanne',
    HOME_REGION,
    45.769,
    4.879,
  ],
  ['monts', 'Padel des Monts', '7 chemin des Crêtes, Écully', HOME_REGION, 45.775, 4.776],
  ['lac', 'Padel du Lac', '21 avenue des Cygnes, Annecy', HOME_REGION, 45.899, 6.129],
  [
    'bastille',
    'Bastille Padel Club',
    '5 rue du Téléphérique, Grenoble',
    HOME_REGION,
    45.188,
    5.724,
  ],
  ['seine', 'Rives de Seine Padel', '90 quai des Mariniers, Paris', 'Île-de-France', 48.842, 2.272],
  [
    'calanques',
    'Padel des Calanques',
    '14 route des Pins, Marseille',
    "Provence-Alpes-Côte d'Azur",
    43.253,
    5.401,
  ],
  ['garonne', 'Garonne Padel', '2 allée des Violettes, Toulouse', 'Occitanie', 43.604, 1.444],
  [
    'chartrons',
    'La Vitre des Chartrons',
    '33 rue des Chais, Bordeaux',
    'Nouvelle-Aquitaine',
    44.853,
    -0.571,
  ],
  ['beffroi', 'Padel du Beffroi', '8 rue des Filatures, Lille', 'Hauts-de-France', 50.629, 3.057],
  ['erdre', 'Erdre Padel Club', '17 chemin de Halage, Nantes', 'Pays de la Loire', 47.238, -1.544],
];

const ACCOUNT_PROFILES = {
  'demo-camille': { level: 4, side: 'right' },
  'demo-leo': { level: 4, side: 'left' },
  'demo-hugo': { level: 4.5, side: 'left' },
  'demo-ines': { level: 4, side: 'both' },
  'demo-manager': { level: 5, side: 'right' },
  'demo-organizer': { level: 4.5, side: 'both' },
};

function createPlayer(random, { id, club, createdAt, ...profile }) {
  const getOffset = () => random.number.float({ min: -0.07, max: 0.07 });
  const user = createUserDocument({
    userId: id,
    profile: { ...profile, region: club.region, homeClubId: club.id },
    position: { lat: club.lat + getOffset(), lng: club.lng + getOffset() },
    currentTime: createdAt,
  });
  return { id, ...user, isOrganizer: id === 'demo-organizer' };
}

function createPlayers(random, clubs, createdAt) {
  const accountPlayers = TEST_ACCOUNTS.filter(({ id }) => id in ACCOUNT_PROFILES).map(
    ({ id, displayName }) =>
      createPlayer(random, { id, displayName, ...ACCOUNT_PROFILES[id], club: clubs[0], createdAt }),
  );
  const weightedClubs = clubs.map((club, index) => ({ value: club, weight: index < 4 ? 3 : 1 }));
  const otherPlayers = Array.from(
    { length: PLAYER_COUNT - accountPlayers.length },
    (_item, index) =>
      createPlayer(random, {
        id: `demo-player-${index}`,
        displayName: `${random.helpers.arrayElement(FIRST_NAMES)} ${random.person.lastName()}`,
        level: 1.5 + (random.number.int(5) + random.number.int(5)) / 2,
        side: random.helpers.arrayElement(SIDES),
        club: random.helpers.weightedArrayElement(weightedClubs),
        createdAt,
      }),
  );
  return [...accountPlayers, ...otherPlayers];
}

const FIRST_NAMES =
  `Nora Théo Manon Lucas Chloé Nathan Emma Mehdi Julie Antoine Hélène Maxime Clara Romain
  Amina Quentin Pauline Bastien Lina Karim Margaux Adrien Zoé Étienne Élise Samuel Maëlle Jean-Luc Anaïs
  Thomas Salomé Rémi Océane Victor Louise Sofiane Agathe Mathis Jade Nicolas`.split(/\s+/);

function createClub(random, players, club, index) {
  const managerId =
    index === 0 ? 'demo-manager' : players.find((player) => player.homeClubId === club.id).id;
  return {
    ...club,
    searchPrefixes: createSearchPrefixes(club.name),
    geohash: createGeohash(club),
    courts: random.number.int({ min: 3, max: 10 }),
    logoUrl: index < 6 ? getDemoMediaUrl(managerId, `logo-${index + 1}.png`) : null,
    coverUrl: getDemoMediaUrl(managerId, `court-${(index % 4) + 1}.jpg`),
    managerIds: [managerId],
    isVerified: index % 4 !== 3,
    isArchived: false,
  };
}

function createFollows(random, players, clubs) {
  return players.flatMap((player) => {
    const isAccount = player.id in ACCOUNT_PROFILES;
    const clubmates = players.filter(
      (other) => other !== player && other.homeClubId === player.homeClubId,
    );
    // The test accounts come first in `players`, so they all follow each other.
    const followedPlayers = isAccount
      ? clubmates.slice(0, 17)
      : random.helpers.arrayElements(clubmates, { min: 2, max: 7 });
    const followedClubIds = isAccount ? [clubs[0].id, clubs[1].id] : [player.homeClubId];
    return [
      ...followedPlayers.map(({ id }) => ({ targetType: 'user', targetId: id })),
      ...followedClubIds.map((id) => ({ targetType: 'club', targetId: id })),
    ].map((target) => ({
      ...target,
      followerId: player.id,
      createdAt: player.createdAt + random.number.int(COMMUNITY_AGE_MS),
    }));
  });
}

/** Returns the same `{ players, clubs, follows }` on every call, with times relative to `currentTime`. */
export function createCommunity(currentTime) {
  const random = createRandom(1);
  const createdAt = currentTime - COMMUNITY_AGE_MS;
  const clubLocations = CLUBS.map(([key, name, address, region, lat, lng]) => ({
    id: `demo-club-${key}`,
    name,
    address,
    region,
    lat,
    lng,
    createdAt,
  }));
  const players = createPlayers(random, clubLocations, createdAt);
  const clubs = clubLocations.map((club, index) => createClub(random, players, club, index));
  return { players, clubs, follows: createFollows(random, players, clubs) };
}
