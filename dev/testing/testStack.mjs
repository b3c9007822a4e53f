import express from 'express';
import { HOST, PORTS } from '../emulatorSettings.mjs';
import { assertCanStart, listen, loadDemoData, startBackend } from '../server/backend.mjs';
import { findChromium } from '../server/prerequisites.mjs';
import { ROOT_DIRECTORY, runProcess } from '../server/processes.mjs';

const PREVIEW_DIRECTORY = `${ROOT_DIRECTORY}build/preview`;

async function startStaticPreview() {
  console.log('Building the browser preview…');
  await runProcess(
    'expo',
    ['export', '--platform=web', `--output-dir=${PREVIEW_DIRECTORY}`, 'dev'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const app = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  await listen(app, PORTS.metro);
}

/**
 * On every write, the emulator reruns each open listener over its whole collection. Tests that write
 * therefore get only these steps of the demo data, without its year of matches.
 */
export const TEST_DATA_STEPS = ['community', 'tournaments'];

/** Starts the emulators with `stepNames` of the demo data, and serves an optimized preview. */
export async function startTestStack(stepNames) {
  findChromium();
  await assertCanStart();
  await Promise.all([startBackend().then(() => loadDemoData(stepNames)), startStaticPreview()]);
}

/** Uses the stack of a running `npm run dev`, or starts one. */
export async function ensureStack(stepNames) {
  const response = await fetch(`http://${HOST}:${PORTS.hub}/emulators`).catch(() => null);
  if (response?.ok) {
    console.log('Using the running emulators and preview.');
  } else {
    await startTestStack(stepNames);
  }
}
