import { constants, setPriority } from 'node:os';
import { assertCanStart } from '../server/backend.mjs';
import { findChromium } from '../server/prerequisites.mjs';
import { runMain, runProcess } from '../server/processes.mjs';
import { startTestStack, TEST_DATA_STEPS } from './testStack.mjs';

// More workers would only queue at the Firestore emulator.
const EMULATOR_WORKER_COUNT = 3;

async function runStep(title, run) {
  console.log(`\n=== ${title}`);
  const startTime = Date.now();
  await run();
  console.log(`=== ${title}: passed in ${Math.round((Date.now() - startTime) / 1000)} s`);
}

const runJest = (maxWorkers, ...projectNames) =>
  runProcess('jest', ['--ci', `--maxWorkers=${maxWorkers}`, '--selectProjects', ...projectNames]);

/** The script gets only the processor time that the tests leave, so it delays none of them. */
function runLowPriorityScript(path) {
  const subprocess = runProcess('node', [path]);
  setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
  return subprocess;
}

async function runStaticChecks() {
  await runStep('Lint', () => runProcess('npm', ['run', '--silent', 'lint']));
  await runStep('Generated rules and indexes', () =>
    runProcess('node', ['scripts/generateFirestoreFiles.mjs', '--check']),
  );
  await runStep('Native projects', () => runLowPriorityScript('scripts/checkNativeProjects.mjs'));
  await runStep('Production bundles', () => runLowPriorityScript('scripts/checkBundles.mjs'));
}

async function runTestLayers() {
  await runStep('Unit and component tests', () => runJest('100%', 'unit', 'app'));
  await runStep('Emulators and preview', () => startTestStack(TEST_DATA_STEPS));
  await runStep('Rules and functions tests', () => runJest(EMULATOR_WORKER_COUNT, 'emulator'));
  await runStep('End-to-end tests', () => runProcess('playwright', ['test', '--project=e2e']));
}

await runMain(async () => {
  findChromium();
  await assertCanStart();
  await runStep('All checks and tests', () => Promise.all([runStaticChecks(), runTestLayers()]));
});
