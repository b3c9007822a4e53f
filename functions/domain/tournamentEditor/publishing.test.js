import { buildTournament } from '../../testing/buildTournament.js';
import { createDuplicateFields, getClubVenueFields } from './publishing.js';

const tournament = buildTournament({ startDate: '2027-03-05', endDate: '2027-03-07' });

test.each([
  ['an upcoming tournament moves by a week', '2027-01-10', '2027-03-12', '2027-03-14'],
  ['a past one moves to the next same weekday', '2027-04-03', '2027-04-09', '2027-04-11'],
])('the copy of %s', (_name, today, startDate, endDate) => {
  expect(createDuplicateFields(tournament, today)).toMatchObject({ startDate, endDate });
});

test.each([
  ['12 rue des Tisseurs, Lyon', 'Lyon'],
  ['3 quai des Saules 69600 Oullins', 'Oullins'],
  ['Parc des sports, 42000 Saint-Étienne', 'Saint-Étienne'],
  ['Route du stade', ''],
])('the town of "%s" is "%s"', (address, expectedCity) => {
  expect(getClubVenueFields({ address }).city).toBe(expectedCity);
});
