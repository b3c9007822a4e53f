import fc from 'fast-check';
import { createSearchIndex, searchTournaments } from './tournamentSearch.js';

const TOURNAMENTS = [
  ['canuts', 'Nocturne des Canuts', 'Padel des Canuts', 'Lyon', 'P100'],
  ['forez', 'Open du Forez', 'Halle des Verts', 'Saint-Étienne', 'P1000'],
  ['hiver', 'Tournoi d’hiver', 'Tennis du Cœur de Ville', 'Besançon', 'TMC'],
  ['remparts', 'Coupe des Remparts', 'Padel St Jacques', 'St-Malo', 'P25'],
  ['stade', 'Open du Stade', 'Padel du Stade', 'Lyon', 'P250'],
  ['plage', 'Trophée de la Plage', 'TC de l’Anse', 'Sainte-Anne', 'Seniors+'],
].map(([id, name, venueText, city, category]) => ({ id, name, venueText, city, category }));

const searchIndex = createSearchIndex(TOURNAMENTS);
const searchIds = (queryText) => searchTournaments(searchIndex, queryText).map(({ id }) => id);

test.each([
  ['a name', 'nocturne', ['canuts']],
  ['a venue', 'verts', ['forez']],
  ['a town', 'lyon', ['canuts', 'stade']],
  ['a category', 'tmc', ['hiver']],
  ['a prefix', 'rempa', ['remparts']],
  ['words of several fields', 'open lyon', ['stade']],
  ['words in any order', 'lyon open', ['stade']],
  ['a repeated word', 'lyon lyon', ['canuts', 'stade']],
  ['text without its accents', 'trophee', ['plage']],
  ['capitals and accents', 'BESANÇON', ['hiver']],
  ['a ligature', 'coeur', ['hiver']],
  ['a straight apostrophe', "d'hiver", ['hiver']],
  ['a name without its hyphen', 'saintetienne', ['forez']],
  ['Saint from "st"', 'st etienne', ['forez']],
  ['St from "saint"', 'saint-malo', ['remparts']],
  ['Sainte from "ste"', 'ste anne', ['plage']],
  ['Stade while "st" is being typed', 'lyon st', ['stade']],
  ['P100 but not P1000', 'P100', ['canuts']],
  ['P100 from "p 100"', 'p 100', ['canuts']],
  ['P100 from "p-100"', 'p-100', ['canuts']],
  ['P100 from "100"', '100', ['canuts']],
  ['P100 while "100" is being typed', 'lyon 10', ['canuts']],
  ['P25 but not P250', 'p25', ['remparts']],
  ['every category that an incomplete one starts', 'p10', ['canuts', 'forez']],
  ['a wrong letter', 'besanson', ['hiver']],
  ['a wrong first letter', 'vesancon', ['hiver']],
  ['a missing letter', 'noctrne', ['canuts']],
  ['an extra letter', 'cannuts', ['canuts']],
  ['swapped letters', 'lyno', ['canuts', 'stade']],
  ['a typo in a prefix', 'besans', ['hiver']],
])('finds %s', (_description, queryText, expectedIds) => {
  expect(searchIds(queryText)).toEqual(expectedIds);
});

test.each([
  ['two typos', 'bezanson'],
  ['a typo in a short word', 'tmk'],
  ['a category that is one digit away', 'p500'],
  ['words of different tournaments', 'nocturne forez'],
  ['the name of an object property', 'constructor'],
])('finds nothing for %s', (_description, queryText) => {
  expect(searchIds(queryText)).toEqual([]);
});

test('a query without words matches every tournament', () => {
  expect(searchTournaments(searchIndex, ' (*) ')).toEqual(TOURNAMENTS);
});

test('a word that matches as typed is not also corrected', () => {
  const towns = createSearchIndex([{ city: 'Nantes' }, { city: 'Mantes' }]);
  expect(searchTournaments(towns, 'nantes')).toEqual([{ city: 'Nantes' }]);
});

test('a town is found whichever letter is mistyped', () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  const property = fc.property(fc.nat('besancon'.length - 1), letter, (index, typedLetter) => {
    const queryText = 'besancon'.slice(0, index) + typedLetter + 'besancon'.slice(index + 1);
    expect(searchIds(queryText)).toEqual(['hiver']);
  });
  fc.assert(property, { seed: 1 });
});
