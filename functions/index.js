import { createFunctions } from './src/createFunctions.js';

// Firebase deploys each entry as `rebond-<name>`. Vendors are connected here: see docs/vendors.md.
export const rebond = createFunctions({});
