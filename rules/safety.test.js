import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();

const listBlocksAs = (userId, field) =>
  getDocs(query(collection(getFirestoreAs(userId), 'blocks'), where(field, '==', userId)));

beforeEach(() =>
  seed({
    'blocks/owner_other': { blockerId: 'owner', blockedId: 'other' },
    'reports/owner_user_other': { reporterId: 'owner', reportedUserId: 'other' },
    'accountDeletions/deleted': { avatarUrl: null },
  }),
);

test('a player lists their own blocks', () => assertSucceeds(listBlocksAs('owner', 'blockerId')));

test('a player cannot list who blocked them', () =>
  assertFails(listBlocksAs('other', 'blockedId')));

test.each(['owner', 'other'])('the player "%s" cannot delete a block directly', (userId) =>
  assertFails(deleteDoc(getReferenceAs(userId, 'blocks/owner_other'))),
);

test.each(['owner', 'other'])('the player "%s" cannot read a report', (userId) =>
  assertFails(getDoc(getReferenceAs(userId, 'reports/owner_user_other'))),
);

test.each(['blocks/other_owner', 'reports/other_user_owner', 'accountDeletions/owner'])(
  'a player cannot create %s',
  (path) => assertFails(setDoc(getReferenceAs('other', path), { blockerId: 'other' })),
);

test('a deleted account cannot cancel its deletion', () =>
  assertFails(deleteDoc(getReferenceAs('deleted', 'accountDeletions/deleted'))));
