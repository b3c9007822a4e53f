import { getInitials } from './getInitials';

test.each([
  ['Camille Martin', 2, 'CM'],
  ['Camille Martin', 1, 'C'],
  ['  éloïse   de la Tour', 2, 'ÉT'],
  ['Padel du Port', 2, 'PP'],
  ['Camille', 2, 'C'],
  ['🔥Léo 🇫🇷 Bernard', 2, 'LB'],
  ['👨‍👩‍👧', 2, ''],
])('getInitials(%j, %i) is %j', (name, maxCount, expectedInitials) => {
  expect(getInitials(name, maxCount)).toBe(expectedInitials);
});
