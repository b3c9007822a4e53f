import { getReactNativePersistence } from 'firebase/auth';
import { CONTROLS_STORAGE_KEY, createControls } from '../controls/createControls';
import { createSharedFakes } from '../fakes/createSharedFakes';
import { combineNetworks } from './combineNetworks';

/** Adds the emulators and the fakes to the real device adapters. */
export async function loadPhoneServices(deviceServices) {
  const { storage, views } = deviceServices;
  const controls = createControls({
    storedJson: await storage.getItem(CONTROLS_STORAGE_KEY),
    saveJson: (json) => storage.setItem(CONTROLS_STORAGE_KEY, json),
  });
  const { services, sendTestPush } = createSharedFakes({
    controls,
    authPersistence: getReactNativePersistence(storage),
    storage,
    VideoPlayer: views.VideoPlayer,
  });
  const network = combineNetworks([deviceServices.network, services.network]);
  return { controls, sendTestPush, services: { ...deviceServices, ...services, network } };
}
