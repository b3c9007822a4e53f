// Runs the Playwright project named in the first argument; the other arguments go to Playwright.
import { runMain, runProcess } from '../server/processes.mjs';
import { ensureStack } from './testStack.mjs';

const [projectName, ...args] = process.argv.slice(2);

await runMain(async () => {
  await ensureStack();
  await runProcess('playwright', ['test', ...args, `--project=${projectName}`]);
});
