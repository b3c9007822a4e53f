// Loads the demo data into the emulators: every step, or the steps named in the arguments.
// A step is a file of steps/ that exports `seed(context, community)`; they run in name order.
import { readdirSync } from 'node:fs';
import { createContext } from '../../functions/src/shared/createContext.js';
import { EMULATOR_ENVIRONMENT } from '../emulatorSettings.mjs';
import { createCommunity } from './createCommunity.mjs';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const STEPS_DIRECTORY = new URL('./steps/', import.meta.url);
const requestedSteps = process.argv.slice(2);
const context = createContext();
const community = createCommunity(context.currentTime);

for (const fileName of readdirSync(STEPS_DIRECTORY).sort()) {
  const stepName = fileName.replace(/^\d+-|\.mjs$/g, '');
  if (requestedSteps.length === 0 || requestedSteps.includes(stepName)) {
    console.log(`  ${stepName}`);
    const { seed } = await import(new URL(fileName, STEPS_DIRECTORY));
    await seed(context, community);
  }
}
await context.db.terminate();
