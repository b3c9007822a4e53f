import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { HOST, PORTS, PROJECT_ID } from '../../dev/emulatorSettings.mjs';
import { importAuthUsers } from '../../dev/importAuthUsers.mjs';
import { FUNCTIONS_REGION, getCallableName } from '../domain/deployment.js';
import { createId, sharedContext } from './emulator.js';
import { createPlayer } from './players.js';

const clientApps = [];

/**
 * Connects the client SDK as `account`, or signed out when it is null.
 * `call(featureName, command, input)` rejects with an error whose `details.reason` names a refusal.
 */
export async function createClient(account) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' }, createId('client'));
  clientApps.push(app);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);

  if (account) {
    await importAuthUsers(sharedContext.auth, [account]);
    const idToken = JSON.stringify({ sub: account.id });
    await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
  }

  async function call(featureName, command, input) {
    const result = await httpsCallable(functions, getCallableName(featureName))({ command, input });
    return result.data;
  }
  return { ...account, auth, firestore, call };
}

/** Creates a player and returns their `users` fields together with a signed-in client. */
export async function createSignedInPlayer(overrides) {
  return createClient(await createPlayer(overrides));
}

export async function closeClients() {
  await Promise.all(clientApps.splice(0).map(deleteApp));
}
