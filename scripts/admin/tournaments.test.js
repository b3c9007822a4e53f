import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const INVALID_ROWS_PATH = 'functions/src/tournaments/fixtures/invalid-rows.csv';

let temporaryDirectory;
beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'rebond-import-'));
});
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Runs with no Firebase setting. */
function runImport(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['scripts/admin.mjs', 'import-tournaments', ...commandArguments],
    {
      encoding: 'utf8',
      env: {},
    },
  );
}

const parseLastLine = (text) => JSON.parse(text.trim().split('\n').at(-1));

test('a dry run ends with the counts as JSON', () => {
  const { stdout } = runImport(INVALID_ROWS_PATH, '--dry-run');
  expect(parseLastLine(stdout)).toEqual({ acceptedCount: 1, rejectedCount: 6 });
});

test('a rejected row is printed with its line and cause', () => {
  const { stdout } = runImport(INVALID_ROWS_PATH, '--dry-run');
  expect(stdout).toContain('Rejected line 8: externalRef="T-1": repeats line 2');
});

test('a file with no accepted row fails before it reaches Firebase', () => {
  const path = join(temporaryDirectory, 'rejected.csv');
  writeFileSync(
    path,
    'externalRef,name,type,category,gender,startDate,endDate,region,venueText,city,lat,lng,surface,federation\nT-1',
  );
  expect(runImport(path)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('nothing was written'),
  });
});

test('a file over 50 MB is refused', () => {
  const path = join(temporaryDirectory, 'large.csv');
  writeFileSync(path, '');
  truncateSync(path, 50_000_001);
  expect(runImport(path, '--dry-run')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('File too large'),
  });
});
