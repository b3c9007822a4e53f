import { createTournamentDocument } from '../domain/tournaments/tournamentSchema.js';

/** The fields of `tournamentSchema`. */
export const TEST_TOURNAMENT_FIELDS = {
  name: 'Nocturne des Canuts',
  type: 'padel',
  category: 'P100',
  level: 'intermediate',
  gender: 'men',
  startDate: '2027-03-05',
  endDate: '2027-03-05',
  startTime: '19:00',
  region: 'Auvergne-Rhône-Alpes',
  venueText: 'Padel des Canuts',
  city: 'Lyon',
  lat: 45.774,
  lng: 4.832,
  surface: 'indoor',
  federation: 'FFT',
  registrationInfo: '16 paires, 20 € par joueur',
  registrationUrl: null,
};

/** Returns a tournament without writing it. `endDate` defaults to `startDate`. */
export function buildTournament(overrides = {}) {
  return createTournamentDocument({
    id: 'tournament-1',
    ...TEST_TOURNAMENT_FIELDS,
    endDate: overrides.startDate ?? TEST_TOURNAMENT_FIELDS.endDate,
    ...overrides,
  });
}
