import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../emulatorSettings.mjs';

// The headless shell opens a browser context faster than the full browser.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function assertEmulatorPrograms() {
  if (!which.sync('java', { nothrow: true })) {
    throw new Error('Java is missing: the Firestore emulator needs `java` (17 or later) on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
  }
}

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is missing: put `chromium` on PATH, or set CHROMIUM_PATH.');
  }
  return path;
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertFreePorts(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is busy: stop the program that uses it.`);
    }
  }
}
