// Runs every scheduled job once, as of the epoch milliseconds in the first argument.
// The emulator does not fire schedules.
import { features } from '../../functions/src/features.js';
import { createContext } from '../../functions/src/shared/createContext.js';
import { fakeServices } from '../functions/fakeServices.js';

const context = createContext(fakeServices, Number(process.argv[2]));

for (const { jobs = {} } of Object.values(features)) {
  for (const { handler } of Object.values(jobs)) {
    await handler(context);
  }
}
await context.db.terminate();
