import express from 'express';
import { HOST, PORTS } from '../emulatorSettings.mjs';
import { assertCanStart, listen, startBackend } from '../server/backend.mjs';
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

/** Starts the emulators with demo data, and serves an optimized build of the preview. */
export async function startTestStack() {
  findChromium();
  await assertCanStart();
  await Promise.all([startBackend(), startStaticPreview()]);
}

/** Uses the stack of a running `npm run dev`, or starts one. */
export async function ensureStack() {
  const response = await fetch(`http://${HOST}:${PORTS.hub}/emulators`).catch(() => null);
  if (response?.ok) {
    console.log('Using the running emulators and preview.');
  } else {
    await startTestStack();
  }
}
