import { runMain, runProcess } from '../server/processes.mjs';
import { assertCanStart, loadDemoData } from '../server/backend.mjs';
import { findChromium } from '../server/prerequisites.mjs';
import { startTestStack, TEST_DATA_STEPS } from './testStack.mjs';

async function runStep(title, run) {
  console.log(`\n=== ${title}`);
  const startTime = Date.now();
  await run();
  console.log(`=== ${title}: passed in ${Math.round((Date.now() - startTime) / 1000)} s`);
}

const runNode = (...args) => runProcess('node', args);
const runPlaywright = (projectName) =>
  runProcess('playwright', ['test', `--project=${projectName}`]);
const runJest = (...projectNames) =>
  runProcess('jest', ['--ci', '--selectProjects', ...projectNames]);

await runMain(async () => {
  findChromium();
  await assertCanStart();

  await runStep('Lint', () => runProcess('npm', ['run', '--silent', 'lint']));
  await runStep('Generated rules and indexes', () =>
    runNode('scripts/generateFirestoreFiles.mjs', '--check'),
  );
  await runStep('Unit and component tests', () => runJest('unit', 'app'));
  await runStep('Native projects', () => runNode('scripts/checkNativeProjects.mjs'));
  await runStep('Production bundles', () => runNode('scripts/checkBundles.mjs'));
  await runStep('Emulators and preview', () => startTestStack(TEST_DATA_STEPS));
  await runStep('Rules and functions tests', () => runJest('emulator'));
  await runStep('End-to-end tests', () => runPlaywright('e2e'));
  await runStep('Demo data', () => loadDemoData());
  await runStep('Accessibility of every scene', () => runPlaywright('accessibility'));
});
