import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { parseTournamentFile } from './parseTournamentFile.js';

const readFixture = (name) => readFileSync(new URL(`../fixtures/${name}.csv`, import.meta.url));
const getFields = (bytes, options) =>
  parseTournamentFile(bytes, options).acceptedRows.map(({ fields }) => fields);

const VALID_TEXT = readFixture('valid-rows').toString();
const VALID_FIELDS = getFields(Buffer.from(VALID_TEXT));
const [HEADER, FIRST_ROW, SECOND_ROW] = VALID_TEXT.split('\n');
const createFile = (...rows) => Buffer.from([HEADER, ...rows].join('\n'));
const getCauses = (bytes) => parseTournamentFile(bytes).rejectedRows.map(({ cause }) => cause);

test('a clean file gives its three tournaments', () => {
  expect(VALID_FIELDS).toMatchObject([
    { externalRef: 'T-1', level: 'intermediate', startDate: '2027-03-05', startTime: '19:00' },
    { name: 'Tournoi d’hiver', venueText: 'Tennis du Cœur de Ville', startTime: null },
    { region: 'Martinique', lat: 14.616, lng: -61.059, status: 'scheduled' },
  ]);
});

test('a French spreadsheet gives the same tournaments as the clean file', () => {
  expect(getFields(readFixture('french-spreadsheet'))).toEqual(VALID_FIELDS);
});

test('each invalid row is rejected with its line and cause', () => {
  const { acceptedRows, rejectedRows } = parseTournamentFile(readFixture('invalid-rows'));
  expect(acceptedRows).toHaveLength(1);
  expect(rejectedRows).toEqual([
    { line: 3, cause: 'lat is missing; lng is missing' },
    { line: 4, cause: expect.stringContaining('outside France') },
    { line: 5, cause: 'endDate="2027-03-01": before startDate=2027-03-05' },
    { line: 6, cause: expect.stringContaining('region="Atlantide"') },
    { line: 7, cause: expect.stringContaining('startDate="2027-02-30"') },
    { line: 8, cause: 'externalRef="T-1": repeats line 2' },
  ]);
});

test.each([
  ['UTF-8 with a byte-order mark', iconv.encode(VALID_TEXT, 'utf8', { addBOM: true })],
  ['UTF-16', iconv.encode(VALID_TEXT, 'utf16le', { addBOM: true })],
  ['Windows-1252', iconv.encode(VALID_TEXT, 'windows-1252')],
  ['decomposed accents', Buffer.from(VALID_TEXT.normalize('NFD'))],
  ['CR line ends', Buffer.from(VALID_TEXT.replaceAll('\n', '\r'))],
  ['a title above the header', Buffer.from(`Calendrier; 2027\n\n${VALID_TEXT}`)],
  ['a padding NUL', Buffer.from(VALID_TEXT.replace('Lyon', 'Lyon\0'))],
  [
    'French keywords',
    Buffer.from(VALID_TEXT.replace('women', 'Dames').replace('clay', 'Terre battue')),
  ],
  ['a month name', Buffer.from(VALID_TEXT.replaceAll('2027-03-05', '5 mars 2027'))],
  ['a 12-hour time', Buffer.from(VALID_TEXT.replace('19:00', '7:00 PM'))],
  ['a day above 12', Buffer.from(VALID_TEXT.replace(/2027-(\d\d)-(\d\d)/g, '$2.$1.27'))],
])('a file with %s gives the same tournaments', (_description, bytes) => {
  expect(getFields(bytes)).toEqual(VALID_FIELDS);
});

describe('a date that reads both ways', () => {
  const bytes = createFile(FIRST_ROW.replaceAll('2027-03-05', '03/05/2027'));

  test('stops the import with its line and the fix', () => {
    expect(() => parseTournamentFile(bytes)).toThrow(/line=2, value="03\/05\/2027".*--date-order/);
  });

  test.each([
    ['day-first', '2027-05-03'],
    ['month-first', '2027-03-05'],
  ])('is read %s on request', (dateOrder, startDate) => {
    expect(getFields(bytes, { dateOrder })).toMatchObject([{ startDate }]);
  });
});

test.each([
  ['a tennis category in padel', FIRST_ROW.replace('P100,', 'TMC,elite'), 'category="TMC"'],
  [
    'a level that contradicts the category',
    FIRST_ROW.replace('P100,', 'P100,elite'),
    'level="elite"',
  ],
  ['a tennis row without a level', SECOND_ROW.replace('intermediate', ''), 'level is missing'],
  ['an impossible time', FIRST_ROW.replace('19:00', '25h'), 'startTime="25h"'],
  ['text as a coordinate', FIRST_ROW.replace('45.774', 'n/a'), 'lat="n/a"'],
  [
    'a name of 81 characters',
    FIRST_ROW.replace('Nocturne des Canuts', 'a'.repeat(81)),
    'at most 80',
  ],
  ['an unquoted separator', FIRST_ROW.replaceAll('"', ''), '18 cells for 17 columns'],
  ['an unclosed quote', `${FIRST_ROW.slice(0, -1)}\n${SECOND_ROW}`, 'lines 2 to 3 were not read'],
])('%s is rejected', (_description, row, expectedCause) => {
  expect(getCauses(createFile(row))).toEqual([expect.stringContaining(expectedCause)]);
});

test('a registration link must use https', () => {
  const bytes = Buffer.from(`${HEADER},registrationUrl\n${FIRST_ROW},http://example.com`);
  expect(getCauses(bytes)).toEqual([expect.stringContaining('expected an https:// address')]);
});

test('line numbers count the line breaks inside a cell', () => {
  const bytes = createFile(FIRST_ROW.replace('16 paires, ', '16 paires\n'), '', 'T-9');
  expect(parseTournamentFile(bytes).rejectedRows).toMatchObject([{ line: 5 }]);
});

test.each([
  ['no header', '', 'No header row'],
  ['a missing column', HEADER.replace(',city', ''), 'Missing columns: city'],
  ['a repeated column', `${HEADER},Name`, 'Repeated column: name'],
])('a file with %s is refused', (_description, text, expectedMessage) => {
  expect(() => parseTournamentFile(Buffer.from(text))).toThrow(expectedMessage);
});
