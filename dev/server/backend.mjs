import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { HOST, PORTS, PROJECT_ID } from '../emulatorSettings.mjs';
import { mediaRoutes } from './mediaRoutes.mjs';
import { assertEmulatorPrograms, assertFreePorts } from './prerequisites.mjs';
import { onShutdown, runProcess, startServerProcess } from './processes.mjs';
import { pushRoutes } from './pushRoutes.mjs';

export async function listen(app, port) {
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  onShutdown(() => server.close());
}

export function runJobs(currentTime) {
  return runProcess('node', ['dev/server/runJobs.mjs', String(currentTime)]);
}

function startDevServer() {
  const app = express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ }))
    .use(mediaRoutes)
    .use(pushRoutes)
    .post('/jobs', express.json(), async (request, response) => {
      const currentTime = request.body?.currentTime;
      if (!Number.isSafeInteger(currentTime)) {
        response.status(400).json({ error: 'currentTime must be epoch milliseconds' });
        return;
      }
      await runJobs(currentTime);
      response.json({ currentTime });
    });
  return listen(app, PORTS.devServer);
}

function setTriggersEnabled(isEnabled) {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  return fetch(`http://${HOST}:${PORTS.hub}/functions/${action}`, { method: 'PUT' });
}

/** Runs `writeData` while the Firestore triggers are off. */
export async function runWithoutTriggers(writeData) {
  await setTriggersEnabled(false);
  await writeData().finally(() => setTriggersEnabled(true));
}

export async function assertCanStart() {
  assertEmulatorPrograms();
  await assertFreePorts(PORTS);
}

/** Starts the emulators and the server behind the fakes. */
export async function startBackend() {
  console.log('Starting the Auth, Firestore and Functions emulators…');
  await startDevServer();
  return startServerProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
    ],
    readyText: 'All emulators ready',
  });
}

/** Loads every step of dev/demoData/steps/, or only `stepNames`. */
export async function loadDemoData(stepNames = []) {
  console.log('Loading the demo data…');
  await runWithoutTriggers(() => runProcess('node', ['dev/demoData/load.mjs', ...stepNames]));
}
