// Runs the Playwright project named in the first argument; the other arguments go to Playwright.
import { runMain, runProcess } from '../server/processes.mjs';
import { ensureStack, TEST_DATA_STEPS } from './testStack.mjs';

const [projectName, ...args] = process.argv.slice(2);

await runMain(async () => {
  await ensureStack(projectName === 'e2e' ? TEST_DATA_STEPS : []);
  await runProcess('playwright', ['test', ...args, `--project=${projectName}`]);
});
