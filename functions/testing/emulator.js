import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, HOST, PORTS } from '../../dev/emulatorSettings.mjs';
import { encodeTimes } from '../domain/timeFields.js';
import { createContext } from '../src/shared/createContext.js';
import { getDocument } from '../src/shared/documents.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

const isolatedProjectIds = [];

export function createId(prefix = 'test') {
  return `${prefix}-${randomUUID().slice(0, 13)}`;
}

/**
 * The project that the app, the callables and the triggers use. Tests share it, so each one creates
 * its own documents and none clears it or runs a job there as of a later time.
 */
export const sharedContext = {
  ...createContext(),
  get currentTime() {
    return Date.now();
  },
};

/** An empty database with no triggers, for tests that run jobs or control the time. */
export function createIsolatedContext(overrides = {}) {
  const projectId = createId('demo');
  isolatedProjectIds.push(projectId);
  const db = getFirestore(initializeApp({ projectId }, projectId));
  const currentTime = Date.UTC(2027, 0, 10, 12);
  return { projectId, db, auth: sharedContext.auth, currentTime, ...overrides };
}

export function readDocument(path, { db } = sharedContext) {
  return getDocument(db, db.doc(path));
}

export async function writeDocument(path, data, { db } = sharedContext) {
  await db.doc(path).set(encodeTimes(data), { merge: true });
}

export async function closeContexts() {
  await Promise.all(getApps().map(deleteApp));
  for (const projectId of isolatedProjectIds.splice(0)) {
    const documentsPath = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
    await fetch(`http://${HOST}:${PORTS.firestore}/${documentsPath}`, { method: 'DELETE' });
  }
}
