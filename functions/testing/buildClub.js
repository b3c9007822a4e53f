import { createClubDocument } from '../domain/clubs/club.js';

export const CLUB_VALUES = {
  name: 'Padel du Port',
  address: '4 quai des Voiles, Vannes',
  region: 'Bretagne',
  courts: 4,
  position: { lat: 47.65, lng: -2.76 },
};

/** `fields` are those of a `clubs` document. */
export function buildClub({ name = CLUB_VALUES.name, ...fields } = {}) {
  const values = { ...CLUB_VALUES, name };
  return { ...createClubDocument({ values, managerId: 'manager', currentTime: 0 }), ...fields };
}
