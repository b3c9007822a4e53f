import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { tournamentSchema } from '../../../domain/tournaments/tournamentSchema.js';
import { normalizeKeyword } from './parseCells.js';

const COLUMNS = ['externalRef', ...Object.keys(tournamentSchema.fields), 'status'];
const OPTIONAL_COLUMNS = ['level', 'startTime', 'registrationInfo', 'registrationUrl', 'status'];
const REQUIRED_COLUMNS = COLUMNS.filter((column) => !OPTIONAL_COLUMNS.includes(column));
const COLUMNS_BY_KEYWORD = new Map(COLUMNS.map((column) => [normalizeKeyword(column), column]));
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Control}\u200b\ufeff]/gu;
const HEADER_LINE = /^.*external\W?_?ref.*$/im;

const countLineBreaks = (text) => text.split('\n').length - 1;

function cleanCell(cell) {
  return cell
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\u00a0/g, ' ')
    .trim();
}

/** Returns the column of each header cell, undefined for an unknown one. */
function getColumns(headerCells) {
  const columns = headerCells.map((cell) => COLUMNS_BY_KEYWORD.get(normalizeKeyword(cell)));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`Missing columns: ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new Error(`Repeated column: ${repeatedColumn}`);
  }
  return columns;
}

/** Returns the non-empty CSV records of `text`, each with the file lines that it spans. */
function parseRecords(text, delimiter, firstLine) {
  const records = [];
  let line = firstLine;
  let offset = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const source = text.slice(offset, meta.cursor);
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) {
        const lastLine = line + countLineBreaks(source.trimEnd());
        records.push({ line, lastLine, cells, hasQuoteError: errors.length > 0 });
      }
      line += countLineBreaks(source);
      offset = meta.cursor;
    },
  });
  return records;
}

function getSyntaxError({ line, lastLine, cells, hasQuoteError }, columnCount) {
  if (hasQuoteError) {
    return `unbalanced quotes: lines ${line} to ${lastLine} were not read`;
  }
  return cells.slice(columnCount).some(Boolean)
    ? `${cells.length} cells for ${columnCount} columns: quote any value that contains the separator`
    : null;
}

/**
 * Reads CSV bytes into `rows` of `{ line, cells, syntaxError }`, with `cells` by column name.
 * Whatever precedes the header is skipped. Throws when the header is missing or incomplete.
 */
export function readTable(bytes) {
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r+\n?/g, '\n');
  const headerMatch = HEADER_LINE.exec(text);
  if (!headerMatch) {
    throw new Error(`No header row: expected a CSV file with ${REQUIRED_COLUMNS.join(', ')}`);
  }
  const { delimiter } = Papa.parse(headerMatch[0]).meta;
  const headerLine = countLineBreaks(text.slice(0, headerMatch.index)) + 1;
  const [header, ...records] = parseRecords(text.slice(headerMatch.index), delimiter, headerLine);
  const columns = getColumns(header.cells);
  const columnCount = header.cells.findLastIndex(Boolean) + 1;

  return {
    delimiter,
    ignoredColumns: header.cells.filter((cell, index) => cell && !columns[index]),
    rows: records.map((record) => ({
      line: record.line,
      cells: Object.fromEntries(
        columns.flatMap((column, index) => (column ? [[column, record.cells[index] ?? '']] : [])),
      ),
      syntaxError: getSyntaxError(record, columnCount),
    })),
  };
}
