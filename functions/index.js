import { createFunctions } from './src/createFunctions.js';
import { vendorServices } from './vendorServices.js';

// Firebase deploys each entry as `rebond-<name>`.
export const rebond = createFunctions(vendorServices);
