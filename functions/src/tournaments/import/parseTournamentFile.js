import { string, ValidationError } from 'yup';
import { createTextSchema } from '../../../domain/schemas.js';
import {
  CATEGORIES_BY_TYPE,
  LEVELS_BY_PADEL_CATEGORY,
  TOURNAMENT_STATUSES,
} from '../../../domain/tournaments/constants.js';
import { tournamentSchema } from '../../../domain/tournaments/tournamentSchema.js';
import { inferDateOrder } from './parseDate.js';
import { parseCells } from './parseCells.js';
import { readTable } from './readTable.js';

const MAX_QUOTED_LENGTH = 60;

const rowSchema = tournamentSchema.shape({
  externalRef: createTextSchema({ minLength: 1, maxLength: 100 }),
  status: string().oneOf(TOURNAMENT_STATUSES),
});

const HTTPS_URL_CAUSE = 'expected an https:// address';

/** By the name of the failed rule. Each receives the parsed fields and the rule's parameters. */
const CAUSES = {
  oneOf: (_fields, { values }) => `expected one of ${values}`,
  typeError: () => 'expected decimal degrees',
  min: (_fields, { min }) => `expected at least ${min} characters`,
  max: (_fields, { max }) => `expected at most ${max} characters`,
  url: () => HTTPS_URL_CAUSE,
  matches: (_fields, { path }) =>
    path === 'startTime' ? 'expected a time such as 19:00' : HTTPS_URL_CAUSE,
  calendarDate: () => 'expected an existing date, as YYYY-MM-DD or DD/MM/YYYY',
  endAfterStart: ({ startDate }) => `before startDate=${startDate}`,
  maxDuration: ({ startDate }) => `more than a year after startDate=${startDate}`,
  categoryOfType: ({ type }) => `expected one of ${CATEGORIES_BY_TYPE[type].join(', ')}`,
  levelOfCategory: ({ category }) =>
    `expected ${LEVELS_BY_PADEL_CATEGORY[category]} for ${category}`,
  inTerritory: ({ lng, region }) => `with lng=${lng}, outside France or far from ${region}`,
};

function describeError({ path, type, params }, cells, fields) {
  if (!cells[path]) {
    return `${path} is missing`;
  }
  const value = JSON.stringify(cells[path].slice(0, MAX_QUOTED_LENGTH));
  return `${path}=${value}: ${CAUSES[type](fields, params)}`;
}

/** Returns the causes of every invalid field, or null for a valid row. */
function getValidationCause(cells, fields) {
  try {
    rowSchema.validateSync(fields, { strict: true, abortEarly: false });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const causes = error.inner.map((fieldError) => describeError(fieldError, cells, fields));
    return [...new Set(causes)].join('; ');
  }
}

/**
 * Reads the bytes of a tournament file into `acceptedRows` of `{ line, fields }` and `rejectedRows`
 * of `{ line, cause }`. Throws when the file as a whole cannot be read.
 */
export function parseTournamentFile(bytes, options = {}) {
  const table = readTable(bytes);
  const dateOrder = options.dateOrder ?? inferDateOrder(table);
  const acceptedRows = [];
  const rejectedRows = [];
  const linesByExternalRef = new Map();

  for (const { line, cells, syntaxError } of table.rows) {
    const fields = parseCells(cells, dateOrder);
    const firstLine = linesByExternalRef.get(fields.externalRef);
    const cause =
      syntaxError ??
      (firstLine
        ? `externalRef=${JSON.stringify(fields.externalRef)}: repeats line ${firstLine}`
        : getValidationCause(cells, fields));
    if (cause) {
      rejectedRows.push({ line, cause });
    } else {
      acceptedRows.push({ line, fields });
      linesByExternalRef.set(fields.externalRef, line);
    }
  }
  return { acceptedRows, rejectedRows, ignoredColumns: table.ignoredColumns };
}
