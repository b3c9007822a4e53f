import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { EMULATOR_ENVIRONMENT } from '../emulatorSettings.mjs';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

const START_TIMEOUT_MS = 240_000;
const COMMON_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  preferLocal: true,
  env: {
    ...EMULATOR_ENVIRONMENT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // A larger young generation spares Babel, Jest and ESLint most of their garbage collections.
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
  },
};

const stopCallbacks = [];

export function onShutdown(stop) {
  stopCallbacks.push(stop);
}

async function shutDown(exitCode) {
  await Promise.allSettled(stopCallbacks.splice(0).map((stop) => stop()));
  process.exit(exitCode);
}

/** Runs `main`, then stops everything that it started, also after an error or Ctrl-C. */
export async function runMain(main) {
  let shutdownPromise;
  const stopOnce = (exitCode) => (shutdownPromise ??= shutDown(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopOnce(130));
  }
  try {
    await main();
    await stopOnce(0);
  } catch (error) {
    if (!shutdownPromise) {
      console.error(error.shortMessage ?? error.message);
    }
    await stopOnce(1);
  }
}

/** Runs a command to its end, with its output on the terminal unless `options` say otherwise. */
export function runProcess(command, args, options = {}) {
  const subprocess = execa(command, args, {
    ...COMMON_OPTIONS,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...COMMON_OPTIONS.env, ...options.env },
  });
  onShutdown(() => subprocess.kill());
  return subprocess;
}

/** Starts a server that logs to build/logs/<name>.log, and resolves once it prints `readyText`. */
export function startServerProcess({ name, command, args, readyText, env }) {
  const logPath = `build/logs/${name}.log`;
  mkdirSync(`${ROOT_DIRECTORY}build/logs`, { recursive: true });
  writeFileSync(ROOT_DIRECTORY + logPath, '');

  // A process group of its own keeps the terminal's Ctrl-C from reaching the server twice.
  const subprocess = execa(command, args, {
    ...COMMON_OPTIONS,
    env: { ...COMMON_OPTIONS.env, ...env },
    detached: true,
    all: true,
    buffer: false,
    reject: false,
  });
  onShutdown(() => {
    subprocess.kill('SIGINT');
    return subprocess;
  });

  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new Error(`The ${name} process ${cause}: see ${logPath}`));
    setTimeout(() => fail('did not start in time'), START_TIMEOUT_MS).unref();
    subprocess.then(() => fail('stopped'));
    subprocess.all.on('data', (chunk) => {
      appendFileSync(ROOT_DIRECTORY + logPath, chunk);
      if (chunk.includes(readyText)) {
        resolve({ exited: subprocess.then(() => `The ${name} process stopped: see ${logPath}`) });
      }
    });
  });
}
