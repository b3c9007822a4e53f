import { number, object, string } from 'yup';
import { createTextSchema, regionSchema } from '../schemas.js';
import {
  CATEGORIES_BY_TYPE,
  GENDERS,
  LEVELS_BY_PADEL_CATEGORY,
  MAX_LENGTHS,
  SURFACES,
  TOURNAMENT_LEVELS,
  TOURNAMENT_TYPES,
} from './constants.js';
import { countDaysBetween, isCalendarDate } from './dates.js';
import { isInTerritory } from './territories.js';

const MAX_DURATION_DAYS = 366;
const REQUIRED = 'validation.required';

const createChoiceSchema = (values) => string().required(REQUIRED).oneOf(values, REQUIRED);

const createRequiredTextSchema = (fieldName, minLength = 1) =>
  createTextSchema({ minLength, maxLength: MAX_LENGTHS[fieldName] });

const dateSchema = string()
  .required(REQUIRED)
  .test('calendarDate', 'validation.invalid', (date) => !date || isCalendarDate(date));

const coordinateSchema = number().typeError('validation.invalid').required(REQUIRED);

const optionalTextSchema = string()
  .nullable()
  .default(null)
  .transform((text) => text?.trim() || null);

/** NaN while a date is missing or invalid, which that date's own rule reports. */
const getDurationDays = (endDate, { parent }) => countDaysBetween(parent.startDate, endDate);

/** What the editor and an imported row provide. */
export const tournamentSchema = object({
  name: createRequiredTextSchema('name', 2),
  type: createChoiceSchema(TOURNAMENT_TYPES),
  category: string()
    .required(REQUIRED)
    .test(
      'categoryOfType',
      'validation.tournamentCategory',
      (category, { parent }) =>
        !category ||
        !TOURNAMENT_TYPES.includes(parent.type) ||
        CATEGORIES_BY_TYPE[parent.type].includes(category),
    ),
  level: createChoiceSchema(TOURNAMENT_LEVELS).test(
    'levelOfCategory',
    'validation.tournamentLevel',
    (level, { parent }) => !level || level === (LEVELS_BY_PADEL_CATEGORY[parent.category] ?? level),
  ),
  gender: createChoiceSchema(GENDERS),
  startDate: dateSchema,
  endDate: dateSchema
    .test(
      'endAfterStart',
      'validation.tournamentEndDate',
      (endDate, context) => !(getDurationDays(endDate, context) < 0),
    )
    .test(
      'maxDuration',
      'validation.tournamentDuration',
      (endDate, context) => !(getDurationDays(endDate, context) > MAX_DURATION_DAYS),
    ),
  startTime: optionalTextSchema.matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'validation.invalid'),
  region: regionSchema,
  venueText: createRequiredTextSchema('venueText'),
  city: createRequiredTextSchema('city'),
  lat: coordinateSchema.test(
    'inTerritory',
    'validation.tournamentPosition',
    (lat, { parent }) => ![lat, parent.lng].every(Number.isFinite) || isInTerritory(parent),
  ),
  lng: coordinateSchema,
  surface: createChoiceSchema(SURFACES),
  federation: createRequiredTextSchema('federation'),
  registrationInfo: createTextSchema({ maxLength: MAX_LENGTHS.registrationInfo }),
  registrationUrl: optionalTextSchema
    .max(MAX_LENGTHS.registrationUrl, 'validation.tournamentUrl')
    .url('validation.tournamentUrl')
    .matches(/^https:\/\//, 'validation.tournamentUrl'),
});

/** Completes the fields of `tournamentSchema` and an `id` into a whole tournament. */
export function createTournamentDocument(fields) {
  return {
    externalRef: null,
    clubId: null,
    organizerId: null,
    status: 'scheduled',
    isSample: false,
    isClubUnverified: false,
    ...fields,
  };
}
