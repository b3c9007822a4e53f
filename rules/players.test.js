import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { createLocationFields } from '../functions/domain/geo.js';
import { REGION_NAMES } from '../functions/domain/regions.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getReferenceAs } = useRulesEnvironment();

describe('users', () => {
  const updateOwnProfile = (changes) => updateDoc(getReferenceAs('owner', 'users/owner'), changes);

  test('an avatar is refused until the media store has a base URL', async () => {
    await seed({ 'configuration/media': {} });
    await assertFails(updateOwnProfile({ avatarUrl: 'https://media.example.com/owner/a.jpg' }));
  });

  test('a player cannot set the base URL of the media store', () =>
    assertFails(
      setDoc(getReferenceAs('owner', 'configuration/media'), { baseUrl: 'https://a.test' }),
    ));

  test('a player reads another profile', () =>
    assertSucceeds(getDoc(getReferenceAs('other', 'users/owner'))));

  test('a signed-out client reads no profile', () =>
    assertFails(getDoc(getReferenceAs(null, 'users/owner'))));

  test.each([
    { displayName: 'Hélène' },
    { level: 5.5 },
    { level: 7 },
    { avatarUrl: 'https://media.example.com/owner/avatar.jpg' },
    createLocationFields({ lat: 14.616, lng: -61.059 }),
    createLocationFields({ lat: 45, lng: 5 }),
  ])('the owner writes %j', (changes) => assertSucceeds(updateOwnProfile(changes)));

  test('the owner chooses any of the regions', async () => {
    for (const region of REGION_NAMES) {
      await assertSucceeds(updateOwnProfile({ region }));
    }
  });

  test.each([
    { points: 2000 },
    { isOrganizer: true },
    { isRanked: true },
    { followerCount: 9 },
    { email: 'owner@example.com' },
    { displayName: 'A' },
    { displayName: 'A'.repeat(31) },
    { level: 4.2 },
    { region: 'Atlantide' },
    { homeClubId: 'missing-club' },
    { lat: 45.774, lng: 4.832, geohash: 'u05kq5' },
    { avatarUrl: 'https://tracker.example.org/owner/avatar.jpg' },
    { avatarUrl: 'https://media.example.com/other/avatar.jpg' },
    { avatarUrl: 'https://media.example.com/other/avatar.jpg?/owner/avatar.jpg' },
  ])('the owner cannot write %j', (changes) => assertFails(updateOwnProfile(changes)));

  test('another player cannot edit the profile', () =>
    assertFails(updateDoc(getReferenceAs('other', 'users/owner'), { level: 2 })));

  test('a suspended player cannot edit their profile', () =>
    assertFails(updateDoc(getReferenceAs('suspended', 'users/suspended'), { level: 2 })));

  test('a client cannot create a profile', () =>
    assertFails(setDoc(getReferenceAs('new', 'users/new'), { displayName: 'New' })));

  test('the owner cannot delete the document', () =>
    assertFails(deleteDoc(getReferenceAs('owner', 'users/owner'))));
});

describe('relations', () => {
  beforeEach(() => seed({ 'relations/owner': { hiddenUserIds: ['other'] } }));

  test('the owner reads them', () =>
    assertSucceeds(getDoc(getReferenceAs('owner', 'relations/owner'))));

  test('another player cannot read them', () =>
    assertFails(getDoc(getReferenceAs('other', 'relations/owner'))));

  test('the owner cannot write them', () =>
    assertFails(updateDoc(getReferenceAs('owner', 'relations/owner'), { hiddenUserIds: [] })));
});

describe('follows', () => {
  const path = 'follows/owner_user_other';

  test('a player reads them', () => assertSucceeds(getDoc(getReferenceAs('other', path))));

  test('a client cannot write one', () =>
    assertFails(setDoc(getReferenceAs('owner', path), { followerId: 'owner' })));
});

test.each(['usage/owner', 'unknown/owner'])('%s is closed to clients', async (path) => {
  await assertFails(getDoc(getReferenceAs('owner', path)));
  await assertFails(setDoc(getReferenceAs('owner', path), { counts: {} }));
});
