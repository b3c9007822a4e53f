import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, enableNetwork } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../../src/api/createFirebaseClient';
import { watchStoreValue } from '../controls/createStore';
import { HOST, PORTS, PROJECT_ID } from '../emulatorSettings.mjs';

/** The app's Firebase client, connected to the emulators and following the `isOffline` control. */
export function createEmulatorClient({ controls, authPersistence }) {
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
    authPersistence,
  });
  connectAuthEmulator(client.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, HOST, PORTS.firestore);
  connectFirestoreLiteEmulator(client.firestoreLite, HOST, PORTS.firestore);
  connectFunctionsEmulator(client.functions, HOST, PORTS.functions);
  watchStoreValue(
    controls,
    (state) => state.isOffline,
    (isOffline) => (isOffline ? disableNetwork : enableNetwork)(client.firestore),
  );
  return client;
}
