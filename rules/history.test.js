import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();

// The collections of history.rules and ranking.rules.
describe.each([
  'matchRecords',
  'statistics',
  'monthStatistics',
  'pairStatistics',
  'venueStatistics',
  'pointsChanges',
  'rankingSnapshots',
])('%s', (collectionName) => {
  const path = `${collectionName}/owner`;

  beforeEach(() => seed({ [path]: { userId: 'owner' } }));

  test('another player lists them', () =>
    assertSucceeds(getDocs(collection(getFirestoreAs('other'), collectionName))));

  test('a signed-out client cannot read one', () =>
    assertFails(getDoc(getReferenceAs(null, path))));

  test('the owner cannot create, update or delete one', async () => {
    await assertFails(setDoc(getReferenceAs('owner', `${path}_new`), { userId: 'owner' }));
    await assertFails(updateDoc(getReferenceAs('owner', path), { delta: 32 }));
    await assertFails(deleteDoc(getReferenceAs('owner', path)));
  });
});

test('a player cannot mark the monthly snapshot as done', () =>
  assertFails(setDoc(getReferenceAs('owner', 'jobs/rankingSnapshots'), { lastMonth: '2099-01' })));
