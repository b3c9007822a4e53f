import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();

const PUBLIC_PATHS = [
  'tournaments/open',
  'tournamentCatalog/manifest',
  'tournamentCatalogShards/0',
];

describe.each(PUBLIC_PATHS)('%s', (path) => {
  beforeEach(() => seed({ [path]: { organizerId: 'owner' } }));

  test('a player reads it', () => assertSucceeds(getDoc(getReferenceAs('other', path))));

  test('a signed-out client cannot read it', () => assertFails(getDoc(getReferenceAs(null, path))));

  test('even its organizer cannot update it', () =>
    assertFails(updateDoc(getReferenceAs('owner', path), { name: 'Renamed' })));

  test('even its organizer cannot delete it', () =>
    assertFails(deleteDoc(getReferenceAs('owner', path))));
});

test.each(PUBLIC_PATHS)('a player cannot create %s', (path) =>
  assertFails(setDoc(getReferenceAs('owner', path), { organizerId: 'owner' })),
);

test.each(['tournaments', 'tournamentCatalogShards'])('a player lists %s', (collectionName) =>
  assertSucceeds(getDocs(collection(getFirestoreAs('other'), collectionName))),
);

test('a player cannot read the state of the samples', () =>
  assertFails(getDoc(getReferenceAs('owner', 'tournamentCatalog/samples'))));
