import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const APP_NAME = 'rebond';

/** Returns what every handler receives. `services` holds `pushSender` and `mediaRemover`, if any. */
export function createContext(services = {}, currentTime = Date.now()) {
  const app = getApps().find(({ name }) => name === APP_NAME) ?? initializeApp(undefined, APP_NAME);
  return { ...services, db: getFirestore(app), auth: getAuth(app), currentTime };
}
