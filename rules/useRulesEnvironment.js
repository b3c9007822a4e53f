import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '../dev/emulatorSettings.mjs';
import { createUserDocument } from '../functions/domain/profile.js';
import { encodeTimes } from '../functions/domain/timeFields.js';
import { createIsolatedContext } from '../functions/testing/emulator.js';
import { TEST_PROFILE } from '../functions/testing/players.js';

/**
 * Gives a test file its own project under firestore.rules, reset before each test. It holds the
 * active players `owner` and `other`, and the accounts `deleted` and `suspended`.
 */
export function useRulesEnvironment() {
  const { db, projectId } = createIsolatedContext();
  const clientsByUserId = new Map();
  let environment;

  function seed(documentsByPath) {
    const batch = db.batch();
    for (const [path, data] of Object.entries(documentsByPath)) {
      batch.set(db.doc(path), encodeTimes(data));
    }
    return batch.commit();
  }

  /** A null `userId` is a signed-out client. A client is slow to create, so tests share it. */
  function getFirestoreAs(userId) {
    if (!clientsByUserId.has(userId)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      clientsByUserId.set(userId, context.firestore());
    }
    return clientsByUserId.get(userId);
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  beforeEach(async () => {
    const createUser = (userId) =>
      createUserDocument({ userId, profile: TEST_PROFILE, position: null, currentTime: 0 });
    await environment.clearFirestore();
    await seed({
      'configuration/media': { baseUrl: 'https://media.example.com' },
      'users/owner': createUser('owner'),
      'users/other': createUser('other'),
      'users/suspended': { ...createUser('suspended'), suspendedAt: 1 },
      'users/deleted': { deletedAt: 1 },
    });
  });

  afterAll(() => environment.cleanup());

  return {
    seed,
    getFirestoreAs,
    getReferenceAs: (userId, path) => doc(getFirestoreAs(userId), path),
  };
}
