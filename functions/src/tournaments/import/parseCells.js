import { REGION_NAMES } from '../../../domain/regions.js';
import { splitSearchWords } from '../../../domain/searchText.js';
import {
  CATEGORIES,
  FEDERATIONS,
  GENDERS,
  LEVELS_BY_PADEL_CATEGORY,
  SURFACES,
  TOURNAMENT_LEVELS,
  TOURNAMENT_STATUSES,
  TOURNAMENT_TYPES,
} from '../../../domain/tournaments/constants.js';
import { parseDate } from './parseDate.js';

/** Ignores case, accents, spaces and punctuation. */
export function normalizeKeyword(text) {
  return splitSearchWords(text).join('');
}

/** The parser returns the value or the alias that the text names, or else the text unchanged. */
function createKeywordParser(values, valuesByAlias = {}) {
  const valuesByKeyword = new Map([
    ...values.map((value) => [normalizeKeyword(value), value]),
    ...Object.entries(valuesByAlias),
  ]);
  return (text = '') => valuesByKeyword.get(normalizeKeyword(text)) ?? text;
}

const parseType = createKeywordParser(TOURNAMENT_TYPES);
const parseCategory = createKeywordParser(CATEGORIES);
const parseFederation = createKeywordParser(FEDERATIONS);
const parseStatus = createKeywordParser(TOURNAMENT_STATUSES, { annule: 'cancelled' });
const parseRegion = createKeywordParser(REGION_NAMES, {
  reunion: 'La Réunion',
  paca: "Provence-Alpes-Côte d'Azur",
});
const parseLevel = createKeywordParser(TOURNAMENT_LEVELS, {
  debutant: 'beginner',
  intermediaire: 'intermediate',
  confirme: 'advanced',
});
const parseGender = createKeywordParser(GENDERS, {
  messieurs: 'men',
  hommes: 'men',
  dames: 'women',
  femmes: 'women',
  mixte: 'mixed',
});
const parseSurface = createKeywordParser(SURFACES, {
  couvert: 'indoor',
  exterieur: 'outdoor',
  gazon: 'grass',
  dur: 'hard',
  terrebattue: 'clay',
  autre: 'other',
});

/** Reads 19h, 19 h 30, 9:00, 19:00:00 and 7:00 PM. Other text is returned unchanged. */
function parseTime(text = '') {
  const match = /^(\d\d?)\s*(?:h\s*(\d\d)?|:(\d\d)(?::00)?\s*(am|pm)?)$/i.exec(text);
  if (!match) {
    return text || null;
  }
  const [, hourText, frenchMinutes, minutes, meridiem] = match;
  const hours = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0)
    : hourText;
  return `${String(hours).padStart(2, '0')}:${frenchMinutes ?? minutes ?? '00'}`;
}

function parseDegrees(text) {
  const decimalText = text.replace(',', '.').replace('−', '-');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(decimalText) ? Number(decimalText) : NaN;
}

const joinLines = (text) => text.replace(/\s+/g, ' ');

/** Converts the text of a row to tournament fields. What is not understood fails validation. */
export function parseCells(cells, dateOrder) {
  const category = parseCategory(cells.category);
  return {
    externalRef: cells.externalRef,
    name: joinLines(cells.name),
    type: parseType(cells.type),
    category,
    level: parseLevel(cells.level) || LEVELS_BY_PADEL_CATEGORY[category],
    gender: parseGender(cells.gender),
    startDate: parseDate(cells.startDate, dateOrder),
    endDate: parseDate(cells.endDate, dateOrder),
    startTime: parseTime(cells.startTime),
    region: parseRegion(cells.region),
    venueText: joinLines(cells.venueText),
    city: joinLines(cells.city),
    lat: parseDegrees(cells.lat),
    lng: parseDegrees(cells.lng),
    surface: parseSurface(cells.surface),
    federation: parseFederation(cells.federation),
    registrationInfo: cells.registrationInfo ?? '',
    registrationUrl: cells.registrationUrl || null,
    status: parseStatus(cells.status) || 'scheduled',
  };
}
