import { createFunctions } from '../../functions/src/createFunctions.js';
import { fakeServices } from './fakeServices.js';

export const rebond = createFunctions(fakeServices);
