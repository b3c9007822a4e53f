import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { REGION_NAMES } from '../functions/domain/regions.js';
import { createEntry, getEntryPath } from '../functions/domain/schedule/entries.js';
import { DAY_MS, getCalendarDate, MINUTE_MS } from '../functions/domain/time.js';
import { encodeTimes } from '../functions/domain/timeFields.js';
import { buildTournament } from '../functions/testing/buildTournament.js';
import { useRulesEnvironment } from './useRulesEnvironment.js';

const { seed, getFirestoreAs, getReferenceAs } = useRulesEnvironment();

const startDate = getCalendarDate(Date.now() + 30 * DAY_MS);
const tournament = buildTournament({ startDate });
const PATH = getEntryPath('owner', tournament.id);

function buildEntry(overrides) {
  const options = { userId: 'owner', tournament, reminder: 'day', currentTime: Date.now() };
  return createEntry({ ...options, ...overrides });
}

const writeEntry = (entry, callerId = entry.userId, path = PATH) =>
  setDoc(getReferenceAs(callerId, path), encodeTimes(entry));

const seedTournament = (fields) => seed({ [`tournaments/${tournament.id}`]: fields });

beforeEach(() => seedTournament(tournament));

describe('creating an entry', () => {
  test.each(['day', 'hour', 'off'])('the owner sets the reminder %s', (reminder) =>
    assertSucceeds(writeEntry(buildEntry({ reminder }))),
  );

  test('the reminder is accepted in every region, without a start time', async () => {
    for (const region of REGION_NAMES) {
      const regionalTournament = { ...tournament, region, startTime: null };
      await seedTournament(regionalTournament);
      await assertSucceeds(writeEntry(buildEntry({ tournament: regionalTournament })));
    }
  });

  const { remindAt, tournament: summary } = buildEntry();
  test.each([
    ['a sent reminder', { reminderSent: true }],
    ['an unknown reminder', { reminder: 'week' }],
    ['a time without a reminder', { reminder: 'off' }],
    ['the time of another reminder', { reminder: 'hour' }],
    ['a time days earlier', { remindAt: remindAt - 3 * DAY_MS }],
    ['a time minutes later', { remindAt: remindAt + 7 * MINUTE_MS }],
    ['a time as text', { remindAt: 'tomorrow' }],
    ['another name', { tournament: { ...summary, name: 'Other' } }],
    ['an extra summary field', { tournament: { ...summary, surface: 'indoor' } }],
    ['another end date', { endDate: '2099-01-01' }],
    ['an extra field', { note: 'text' }],
  ])('%s is refused', (_name, changes) => assertFails(writeEntry({ ...buildEntry(), ...changes })));

  test('an elapsed reminder time is refused', async () => {
    const pastTournament = buildTournament({ startDate: '2020-03-05' });
    await seedTournament(pastTournament);
    await assertFails(writeEntry(buildEntry({ tournament: pastTournament, currentTime: 0 })));
  });

  test('a cancelled tournament is refused', async () => {
    const cancelledTournament = { ...tournament, status: 'cancelled' };
    await seedTournament(cancelledTournament);
    await assertFails(writeEntry(buildEntry({ tournament: cancelledTournament })));
  });

  test('a missing tournament is refused', () => {
    const entry = buildEntry({ tournament: { ...tournament, id: 'missing' } });
    return assertFails(writeEntry(entry, 'owner', getEntryPath('owner', 'missing')));
  });

  test('another id is refused', () =>
    assertFails(writeEntry(buildEntry(), 'owner', getEntryPath('other', tournament.id))));

  test.each(['other', null])('%s cannot write for the owner', (callerId) =>
    assertFails(writeEntry(buildEntry(), callerId)),
  );

  test.each(['deleted', 'suspended'])('a %s account is refused', (userId) =>
    assertFails(writeEntry(buildEntry({ userId }), userId, getEntryPath(userId, tournament.id))),
  );
});

describe('a stored entry', () => {
  const listEntriesAs = (callerId) => {
    const entries = collection(getFirestoreAs(callerId), 'scheduleEntries');
    return getDocs(query(entries, where('userId', '==', 'owner')));
  };

  beforeEach(() => seed({ [PATH]: { ...buildEntry(), reminderSent: true } }));

  test('the owner lists it', () => assertSucceeds(listEntriesAs('owner')));

  test('another player does not list it', () => assertFails(listEntriesAs('other')));

  test('another player does not read it', () => assertFails(getDoc(getReferenceAs('other', PATH))));

  test('the owner changes the reminder', () =>
    assertSucceeds(writeEntry(buildEntry({ reminder: 'hour' }))));

  test('another player does not change it', () =>
    assertFails(writeEntry(buildEntry({ userId: 'other' }))));

  test('the owner removes it, even twice', async () => {
    await assertSucceeds(deleteDoc(getReferenceAs('owner', PATH)));
    await assertSucceeds(deleteDoc(getReferenceAs('owner', PATH)));
  });

  test('another player does not remove it', () =>
    assertFails(deleteDoc(getReferenceAs('other', PATH))));
});
