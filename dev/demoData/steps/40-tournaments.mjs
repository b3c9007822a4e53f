import { getCalendarDate } from '../../../functions/domain/time.js';
import { LEVELS_BY_PADEL_CATEGORY } from '../../../functions/domain/tournaments/constants.js';
import { addCalendarDays, getWeekStartDate } from '../../../functions/domain/tournaments/dates.js';
import { createTournamentDocument } from '../../../functions/domain/tournaments/tournamentSchema.js';
import { loadSampleTournaments } from '../../../functions/src/tournaments/samples.js';
import { upsertTournaments } from '../../../functions/src/tournaments/writeTournaments.js';

// Host, name, category, gender, days from next Monday, duration in days, start time.
const TOURNAMENTS = [
  ['canuts', 'Nocturne des Canuts', 'P100', 'men', 4, 1, '19:00'],
  ['confluent', 'Open du Confluent', 'P250', 'mixed', 5, 2, '09:30'],
  ['organizer', 'Trophée des Gones', 'P500', 'men', 12, 2, '09:00'],
  ['canuts', 'Les Dames de la Croix-Rousse', 'P100', 'women', 13, 1, '10:00'],
  ['organizer', 'Afterwork de la Presqu’île', 'P50', 'mixed', 17, 1, '18:30'],
  ['confluent', 'Découverte du samedi', 'P25', 'mixed', 19, 1, null],
  ['canuts', 'Grand Prix de la Soie', 'P1000', 'men', 32, 3, '14:00'],
];

function getHostFields(host, clubs) {
  const isOrganizer = host === 'organizer';
  const club = clubs.find(({ id }) => id === `demo-club-${isOrganizer ? 'gratte-ciel' : host}`);
  return {
    clubId: isOrganizer ? null : club.id,
    organizerId: isOrganizer ? 'demo-organizer' : club.managerIds[0],
    isClubUnverified: !isOrganizer && !club.isVerified,
    region: club.region,
    venueText: club.name,
    city: club.address.split(', ').at(-1),
    lat: club.lat,
    lng: club.lng,
  };
}

export async function seed(context, { clubs }) {
  const nextMonday = addCalendarDays(getWeekStartDate(getCalendarDate(context.currentTime)), 7);
  const tournaments = TOURNAMENTS.map(
    ([host, name, category, gender, dayOffset, dayCount, startTime], index) =>
      createTournamentDocument({
        id: `demo-tournament-${index + 1}`,
        name,
        type: 'padel',
        category,
        level: LEVELS_BY_PADEL_CATEGORY[category],
        gender,
        startDate: addCalendarDays(nextMonday, dayOffset),
        endDate: addCalendarDays(nextMonday, dayOffset + dayCount - 1),
        startTime,
        ...getHostFields(host, clubs),
        surface: host === 'confluent' ? 'outdoor' : 'indoor',
        federation: 'FFT',
        registrationInfo:
          '16 paires, 20 € par joueur. Licence obligatoire. Inscriptions jusqu’à l’avant-veille, trois matchs garantis.',
        registrationUrl: `https://example.com/inscription/${index + 1}`,
      }),
  );
  await loadSampleTournaments(context);
  await upsertTournaments(context, tournaments);
}
