import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { Option } from 'commander';
import { DATE_ORDERS } from '../../functions/src/tournaments/import/parseDate.js';
import { parseTournamentFile } from '../../functions/src/tournaments/import/parseTournamentFile.js';
import { createAdminContext } from '../createAdminContext.mjs';

const MAX_FILE_BYTES = 50_000_000;
const PREVIEW_ROW_COUNT = 5;
const PROGRESS_STEP_COUNT = 10;

const SAMPLE_MESSAGES = {
  loaded: 'Loaded the sample tournaments.',
  current: 'The sample tournaments are already up to date.',
  retired: 'Loaded nothing: real listings have replaced the samples.',
};

async function readTournamentFile(path, { dateOrder }) {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`File too large: byteCount=${size}, limit=50 MB. Split it into several files.`);
  }
  console.error('Checking rows...');
  return parseTournamentFile(await readFile(path), { dateOrder });
}

/** Prints the first rows as they would be stored, and a digest of them all. */
function printPreview(acceptedRows) {
  const rowTexts = acceptedRows.map(({ fields }) => JSON.stringify(fields));
  rowTexts.slice(0, PREVIEW_ROW_COUNT).forEach((text) => console.log(`Accepted: ${text}`));
  const digest = createHash('sha256').update(rowTexts.sort().join('\n')).digest('hex');
  console.log(`SHA-256 of the accepted rows: ${digest}`);
}

function createProgressReporter(rowCount) {
  let reportedStep = 0;
  return (processedCount) => {
    const step = Math.floor((processedCount / rowCount) * PROGRESS_STEP_COUNT);
    if (step > reportedStep) {
      reportedStep = step;
      console.error(`Imported ${processedCount} of ${rowCount} rows`);
    }
  };
}

async function writeRows(acceptedRows) {
  const context = await createAdminContext();
  const { importTournaments } =
    await import('../../functions/src/tournaments/importTournaments.js');
  return importTournaments(context, acceptedRows, createProgressReporter(acceptedRows.length));
}

function printRejectedRows(rejectedRows) {
  rejectedRows.forEach(({ line, cause }) => console.log(`Rejected line ${line}: ${cause}`));
}

async function importFile(path, options) {
  const { acceptedRows, rejectedRows, ignoredColumns } = await readTournamentFile(path, options);
  if (ignoredColumns.length > 0) {
    console.error(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }
  printRejectedRows(rejectedRows);
  if (options.dryRun) {
    printPreview(acceptedRows);
  }

  const shouldWrite = !options.dryRun && acceptedRows.length > 0;
  const { rejectedRows: conflictingRows = [], ...writeCounts } = shouldWrite
    ? await writeRows(acceptedRows)
    : {};
  printRejectedRows(conflictingRows);

  const acceptedCount = acceptedRows.length - conflictingRows.length;
  const rejectedCount = rejectedRows.length + conflictingRows.length;
  if (acceptedCount === 0) {
    console.error('No row was accepted, so nothing was written.');
    process.exitCode = 1;
  }
  console.log(JSON.stringify({ acceptedCount, rejectedCount, ...writeCounts }));
}

async function loadSamples() {
  const context = await createAdminContext();
  const { loadSampleTournaments } = await import('../../functions/src/tournaments/samples.js');
  console.log(SAMPLE_MESSAGES[await loadSampleTournaments(context)]);
}

export function registerCommands(program) {
  program
    .command('import-tournaments')
    .description('Upsert tournaments from a CSV file by externalRef, and remove the samples')
    .argument('<file>', 'CSV file of at most 50 MB: see docs/tournaments.md')
    .option('--dry-run', 'check the file and write nothing; needs no Firebase')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 05/03/2027').choices(
        DATE_ORDERS,
      ),
    )
    .action(importFile);

  program
    .command('load-sample-tournaments')
    .description('Load the bundled sample tournaments, starting in the current week')
    .action(loadSamples);
}
