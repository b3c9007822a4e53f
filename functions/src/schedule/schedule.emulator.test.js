import { inboxQuery } from '../../domain/queries/notifications.js';
import { getEntryPath } from '../../domain/schedule/entries.js';
import { createReminderNotification } from '../../domain/schedule/reminders.js';
import { HOUR_MS } from '../../domain/time.js';
import { encodeTimes } from '../../domain/timeFields.js';
import { createIsolatedContext, writeDocument } from '../../testing/emulator.js';
import { createScheduleEntry, readScheduleEntry } from '../../testing/schedule.js';
import { createTournament } from '../../testing/tournaments.js';
import { buildQuery, readSnapshot } from '../shared/documents.js';
import { sendReminders } from './sendReminders.js';
import { syncScheduleEntries } from './syncScheduleEntries.js';

const player = { id: 'ada' };
// 28 March 2027 is the first day of summer time: 09:00 in Paris is 07:00 UTC.
const START = { startDate: '2027-03-28', startTime: '09:00' };
const REMINDER_TIME = Date.parse('2027-03-28T06:00Z');
const NEXT_WEEK = { startDate: '2027-04-04', endDate: '2027-04-04' };
const NEXT_WEEK_REMINDER_TIME = Date.parse('2027-04-04T06:00Z');

let context;
let tournament;
let entry;

beforeEach(async () => {
  context = createIsolatedContext();
  tournament = await createTournament(START, context);
  entry = await createScheduleEntry(player, tournament, 'hour', context);
});

const runJobAt = (currentTime) => sendReminders.handler({ ...context, currentTime });

async function readInbox() {
  const snapshot = await buildQuery(context.db, inboxQuery, { userId: player.id }).get();
  return snapshot.docs.map(readSnapshot).reverse();
}

const readInboxTypes = async () => (await readInbox()).map(({ type }) => type);

const storeChanges = (changes) => writeDocument(`tournaments/${tournament.id}`, changes, context);

async function changeTournament(changes, currentTime = context.currentTime) {
  await storeChanges(changes);
  await syncScheduleEntries({ ...context, currentTime }, { ...tournament, ...changes });
}

describe('the reminder job', () => {
  test('sends nothing before the reminder time', async () => {
    await runJobAt(REMINDER_TIME - 1);
    expect(await readInbox()).toEqual([]);
  });

  test('sends one hour before the start, under the id that the phone schedules', async () => {
    await runJobAt(REMINDER_TIME);
    expect(await readInbox()).toMatchObject([
      { id: createReminderNotification(entry).id, type: 'tournamentReminder' },
    ]);
  });

  test('does not send a second time', async () => {
    await runJobAt(REMINDER_TIME);
    await runJobAt(REMINDER_TIME + 1);
    expect(await readInbox()).toMatchObject([{ createdAt: REMINDER_TIME }]);
  });

  test('sends nothing when the reminder is off', async () => {
    await createScheduleEntry(player, tournament, 'off', context);
    await runJobAt(REMINDER_TIME);
    expect(await readInbox()).toEqual([]);
  });

  test('drops a reminder once the tournament has started', async () => {
    await runJobAt(REMINDER_TIME + HOUR_MS);
    expect(await readInbox()).toEqual([]);
    expect((await readScheduleEntry(player, tournament, context)).remindAt).toBeNull();
  });

  test('sends nothing for a deleted tournament', async () => {
    await context.db.doc(`tournaments/${tournament.id}`).delete();
    await runJobAt(REMINDER_TIME);
    expect(await readInbox()).toEqual([]);
  });

  test('announces a new date that an interrupted sync missed, instead of reminding', async () => {
    await storeChanges(NEXT_WEEK);
    await runJobAt(REMINDER_TIME);
    expect(await readInboxTypes()).toEqual(['tournamentRescheduled']);
  });
});

describe('a change of tournament', () => {
  test('reminds again when it is postponed after its reminder', async () => {
    await runJobAt(REMINDER_TIME);
    await changeTournament(NEXT_WEEK, REMINDER_TIME + 1);
    await runJobAt(NEXT_WEEK_REMINDER_TIME);
    expect(await readInboxTypes()).toEqual([
      'tournamentReminder',
      'tournamentRescheduled',
      'tournamentReminder',
    ]);
  });

  test('notifies of a cancellation and no longer reminds', async () => {
    await changeTournament({ status: 'cancelled' });
    await runJobAt(REMINDER_TIME);
    expect(await readInboxTypes()).toEqual(['tournamentCancelled']);
  });

  test.each([
    ['a new date', NEXT_WEEK],
    ['a cancellation', { status: 'cancelled' }],
  ])('supersedes the phone’s reminder after %s', async (_name, changes) => {
    await changeTournament(changes);
    const [{ values }] = await readInbox();
    expect(values.supersededId).toBe(createReminderNotification(entry).id);
  });

  test('keeps the phone’s reminder after a new venue', async () => {
    await changeTournament({ venueText: 'Padel du Lac' });
    expect(await readInbox()).toMatchObject([{ values: { supersededId: null } }]);
  });

  test('notifies once when the sync is repeated', async () => {
    await changeTournament(NEXT_WEEK);
    await changeTournament(NEXT_WEEK, context.currentTime + 1);
    expect(await readInbox()).toMatchObject([{ createdAt: context.currentTime }]);
  });

  test('reaches more players than one page holds', async () => {
    const batch = context.db.batch();
    for (let index = 0; index < 205; index += 1) {
      const userId = `player-${index}`;
      const reference = context.db.doc(getEntryPath(userId, tournament.id));
      batch.set(reference, encodeTimes({ ...entry, userId }));
    }
    await batch.commit();
    await changeTournament({ status: 'cancelled' });
    const notifications = await context.db.collection('notifications').count().get();
    expect(notifications.data().count).toBe(206);
  });
});
