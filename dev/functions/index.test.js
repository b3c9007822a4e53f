import { rebond as deployedFunctions } from '../../functions/index.js';
import { rebond as emulatedFunctions } from './index.js';

test('the emulator loads the functions that are deployed', () => {
  expect(Object.keys(emulatedFunctions)).toEqual(Object.keys(deployedFunctions));
});
