import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve('scripts/buildSettings.mjs');
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'build-settings-'));
  writeFileSync(path.join(directory, '.env.example'), 'DSN=\nMAPS_IOS_KEY=\nANDROID_KEY_ALIAS=\n');
});
afterEach(() => rmSync(directory, { recursive: true }));

function runScript(commandArguments, env = {}) {
  const options = { cwd: directory, env, encoding: 'utf8' };
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], options);
}

test('fails a release and names each missing setting', () => {
  expect(runScript(['check', 'ios'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DSN, MAPS_IOS_KEY.'),
  });
});

test('does not require the settings of the other platform', () => {
  expect(runScript(['check', 'android'], { DSN: 'a', ANDROID_KEY_ALIAS: 'upload' }).status).toBe(0);
});

test('refuses the debug key for a release', () => {
  const env = { DSN: 'a', ANDROID_KEY_ALIAS: 'AndroidDebugKey' };
  expect(runScript(['check', 'android'], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('debug key'),
  });
});

test('reads a setting from .env', () => {
  writeFileSync(path.join(directory, '.env'), 'DSN="from file"');
  expect(runScript(['get', 'DSN']).stdout).toBe('from file');
});

test('prefers the environment to .env', () => {
  writeFileSync(path.join(directory, '.env'), 'DSN=file');
  expect(runScript(['get', 'DSN'], { DSN: 'environment' }).stdout).toBe('environment');
});

test('prints an empty value for an unset setting, so that a debug build needs none', () => {
  expect(runScript(['get', 'DSN'])).toMatchObject({ status: 0, stdout: '' });
});
