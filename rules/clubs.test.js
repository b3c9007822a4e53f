import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createClubFields } from '../functions/domain/clubs/club.js';
import { createPostFields } from '../functions/domain/feed/posts.js';
import { buildClub, CLUB_VALUES } from '../functions/testing/buildClub.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getReferenceAs } = useRulesEnvironment();

describe('clubs', () => {
  const updateClubAs = (userId, changes, clubId = 'port') =>
    updateDoc(getReferenceAs(userId, `clubs/${clubId}`), changes);

  function publishAsClub(uploaderId) {
    const author = { uploaderId, authorType: 'club', authorId: 'port' };
    const post = createPostFields({ ...author, caption: 'Open on Sunday' });
    return setDoc(getReferenceAs(uploaderId, 'posts/notice'), {
      ...post,
      createdAt: serverTimestamp(),
    });
  }

  beforeEach(() =>
    seed({
      'clubs/port': buildClub({ managerIds: ['owner', 'suspended', 'deleted'] }),
      'clubs/verified': buildClub({ managerIds: ['owner'], isVerified: true }),
      'clubs/closed': buildClub({ managerIds: ['owner'], isArchived: true }),
    }),
  );

  test('a player reads a club', () =>
    assertSucceeds(getDoc(getReferenceAs('other', 'clubs/port'))));

  test('a signed-out client reads no club', () =>
    assertFails(getDoc(getReferenceAs(null, 'clubs/port'))));

  test('a manager edits the profile, with the longest name and the most words', () =>
    assertSucceeds(
      updateClubAs(
        'owner',
        createClubFields({ ...CLUB_VALUES, name: [...'abcdefghijklmnopqrstuvwxy'].join(' ') }),
      ),
    ));

  test.each(['other', 'suspended', 'deleted'])('the account "%s" cannot edit the club', (userId) =>
    assertFails(updateClubAs(userId, { courts: 6 })),
  );

  test('a non-manager cannot add themselves to the managers', () =>
    assertFails(updateClubAs('other', { managerIds: ['owner', 'other'] })));

  test.each([
    { managerIds: ['owner', 'other'] },
    { isVerified: true },
    { isArchived: true },
    { followerCount: 1000 },
    { logoUrl: 'https://media.example.com/owner/logo.png' },
    { name: 'A' },
    { address: 'A'.repeat(121) },
    { region: 'Atlantide' },
    { courts: 0 },
    { courts: 2.5 },
    { lat: 91 },
  ])('a manager cannot write %j', (changes) => assertFails(updateClubAs('owner', changes)));

  test('a verified club cannot be renamed', () =>
    assertFails(updateClubAs('owner', { name: 'Padel de la Rade' }, 'verified')));

  test('a verified club can change its other fields', () =>
    assertSucceeds(
      updateClubAs('owner', createClubFields({ ...CLUB_VALUES, courts: 9 }), 'verified'),
    ));

  test('an archived club cannot be edited', () =>
    assertFails(updateClubAs('owner', { courts: 6 }, 'closed')));

  test('a club cannot be created directly', () =>
    assertFails(
      setDoc(getReferenceAs('owner', 'clubs/new'), buildClub({ managerIds: ['owner'] })),
    ));

  test('a manager cannot delete the club', () =>
    assertFails(deleteDoc(getReferenceAs('owner', 'clubs/port'))));

  test('a manager publishes as the club', () => assertSucceeds(publishAsClub('owner')));

  test('a non-manager cannot publish as the club', () => assertFails(publishAsClub('other')));
});

describe('organizerRequests', () => {
  const PATH = 'organizerRequests/owner';
  beforeEach(() => seed({ [PATH]: { status: 'declined' } }));

  test('the owner reads the request', () => assertSucceeds(getDoc(getReferenceAs('owner', PATH))));

  test('another player cannot read it', () => assertFails(getDoc(getReferenceAs('other', PATH))));

  test('the owner cannot change its status', () =>
    assertFails(updateDoc(getReferenceAs('owner', PATH), { status: 'pending' })));
});
