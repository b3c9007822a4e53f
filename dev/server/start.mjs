import { utimesSync, watch } from 'node:fs';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { PORTS } from '../emulatorSettings.mjs';
import { assertCanStart, loadDemoData, runJobs, startBackend } from './backend.mjs';
import { ROOT_DIRECTORY, runMain, startServerProcess } from './processes.mjs';

/** The emulator watches only its entry point's directory, so a change to the server touches it. */
function reloadFunctionsOnChange() {
  watch(`${ROOT_DIRECTORY}functions`, { recursive: true }, (_eventType, fileName) => {
    if (/^(src|domain)\b.*(?<!\.test)\.js$/.test(fileName)) {
      utimesSync(`${ROOT_DIRECTORY}dev/functions/index.js`, new Date(), new Date());
    }
  });
}

function runJobsEveryMinute() {
  const runJobsNow = () => runJobs(Date.now()).catch((error) => console.error(error.shortMessage));
  setInterval(runJobsNow, MINUTE_MS);
  return runJobsNow();
}

await runMain(async () => {
  await assertCanStart();
  const emulators = await startBackend();
  await loadDemoData();
  reloadFunctionsOnChange();

  console.log('Running the scheduled jobs, and again every minute…');
  await runJobsEveryMinute();

  console.log('Starting Metro…');
  const metro = await startServerProcess({
    name: 'metro',
    command: 'expo',
    args: ['start', 'dev', '--localhost', `--port=${PORTS.metro}`],
    readyText: 'Waiting on',
  });

  console.log(`
Rebond is running. Ctrl-C stops it.
  Browser preview  http://localhost:${PORTS.metro} (the first load compiles for about a minute)
  On a phone       npm run android, or npm run ios (see docs/phone.md)
  Logs             build/logs/`);

  throw new Error(await Promise.race([emulators.exited, metro.exited]));
});
