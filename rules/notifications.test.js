import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { NOTIFICATION_CATEGORIES } from '../functions/domain/notifications.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();

function listOwnerDocumentsAs(userId, collectionName) {
  const documents = collection(getFirestoreAs(userId), collectionName);
  return getDocs(query(documents, where('userId', '==', 'owner')));
}

describe('notifications', () => {
  const PATH = 'notifications/owner_event';
  const NOTIFICATION = { userId: 'owner', type: 'newFollower', path: '/', isRead: false };

  beforeEach(() => seed({ [PATH]: NOTIFICATION }));

  test('the owner lists their inbox', () =>
    assertSucceeds(listOwnerDocumentsAs('owner', 'notifications')));

  test('another player does not list it', () =>
    assertFails(listOwnerDocumentsAs('other', 'notifications')));

  test.each(['other', null])('%s does not read one', (userId) =>
    assertFails(getDoc(getReferenceAs(userId, PATH))),
  );

  test('the owner marks one as read', () =>
    assertSucceeds(updateDoc(getReferenceAs('owner', PATH), { isRead: true })));

  test('another player does not mark it as read', () =>
    assertFails(updateDoc(getReferenceAs('other', PATH), { isRead: true })));

  test.each([{ isRead: false }, { isRead: 'yes' }, { isRead: true, path: '/ranking' }])(
    'the owner does not write %j',
    (changes) => assertFails(updateDoc(getReferenceAs('owner', PATH), changes)),
  );

  test('no client creates one', () =>
    assertFails(setDoc(getReferenceAs('owner', 'notifications/owner_new'), NOTIFICATION)));

  test('no client deletes one', () => assertFails(deleteDoc(getReferenceAs('owner', PATH))));
});

describe('settings', () => {
  const SETTINGS = { language: 'en', mutedCategories: [] };
  const updateAs = (userId, changes, path = 'settings/owner') =>
    updateDoc(getReferenceAs(userId, path), changes);

  beforeEach(() => seed({ 'settings/owner': SETTINGS, 'settings/suspended': SETTINGS }));

  test('the owner reads them', () =>
    assertSucceeds(getDoc(getReferenceAs('owner', 'settings/owner'))));

  test('another player does not read them', () =>
    assertFails(getDoc(getReferenceAs('other', 'settings/owner'))));

  test.each([{ language: 'fr' }, { mutedCategories: NOTIFICATION_CATEGORIES }])(
    'the owner writes %j',
    (changes) => assertSucceeds(updateAs('owner', changes)),
  );

  test.each([
    { language: 'de' },
    { mutedCategories: ['unknown'] },
    { mutedCategories: ['live', 'live'] },
    { mutedCategories: 'live' },
    { email: 'owner@example.com' },
  ])('the owner does not write %j', (changes) => assertFails(updateAs('owner', changes)));

  test('another player does not write them', () =>
    assertFails(updateAs('other', { language: 'fr' })));

  test('a suspended owner does not write them', () =>
    assertFails(updateAs('suspended', { language: 'fr' }, 'settings/suspended')));

  test('no client creates them', () =>
    assertFails(setDoc(getReferenceAs('other', 'settings/other'), SETTINGS)));

  test('no client deletes them', () =>
    assertFails(deleteDoc(getReferenceAs('owner', 'settings/owner'))));
});

describe('deviceTokens', () => {
  const PATH = 'deviceTokens/owner_phone';
  const registerAs = (userId, path, overrides) =>
    setDoc(getReferenceAs(userId, path), {
      userId,
      token: 'phone',
      platform: 'ios',
      registeredAt: serverTimestamp(),
      ...overrides,
    });

  beforeEach(() =>
    seed({ [PATH]: { userId: 'owner', token: 'phone', platform: 'ios', registeredAt: 1 } }),
  );

  test('a player registers a device', () =>
    assertSucceeds(registerAs('other', 'deviceTokens/other_tablet')));

  test('the owner registers the same device again', () =>
    assertSucceeds(registerAs('owner', PATH)));

  test.each([
    { userId: 'other' },
    { token: '' },
    { token: 'x'.repeat(1001) },
    { platform: 'web' },
    { registeredAt: new Date(4_000_000_000_000) },
    { model: 'phone' },
  ])('a registration with invalid fields is refused (%#)', (overrides) =>
    assertFails(registerAs('owner', 'deviceTokens/owner_tablet', overrides)),
  );

  test.each([PATH, 'deviceTokens/owner_tablet'])('another player does not write %s', (path) =>
    assertFails(registerAs('other', path)),
  );

  test('a deleted account registers nothing', () =>
    assertFails(registerAs('deleted', 'deviceTokens/deleted_phone')));

  test('the owner lists their tokens', () =>
    assertSucceeds(listOwnerDocumentsAs('owner', 'deviceTokens')));

  test('another player does not read one', () =>
    assertFails(getDoc(getReferenceAs('other', PATH))));

  test('the owner deletes one', () => assertSucceeds(deleteDoc(getReferenceAs('owner', PATH))));

  test('another player does not delete it', () =>
    assertFails(deleteDoc(getReferenceAs('other', PATH))));
});
