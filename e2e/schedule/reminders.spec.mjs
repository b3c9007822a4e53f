import { getEntryPath } from '../../functions/domain/schedule/entries.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { getStartInstant } from '../../functions/domain/tournaments/dates.js';
import { sendReminders } from '../../functions/src/schedule/sendReminders.js';
import { createId, sharedContext, writeDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createScheduleEntry, readScheduleEntry } from '../../functions/testing/schedule.js';
import { createTournament } from '../../functions/testing/tournaments.js';
import { expect, test } from '../support/fixtures.mjs';

// Guadeloupe has no clock change, so every instant has one local time.
const REGION = { region: 'Guadeloupe', city: 'Le Gosier', lat: 16.21, lng: -61.49 };
const UTC_OFFSET_MS = -4 * HOUR_MS;

function createTournamentIn(durationMs) {
  const localTime = new Date(Date.now() + durationMs + UTC_OFFSET_MS).toISOString();
  return createTournament({
    ...REGION,
    name: createId('Open'),
    startDate: localTime.slice(0, 10),
    startTime: localTime.slice(11, 16),
  });
}

const countEvents = async (app, type) => (await app.getEvents(type)).length;

test('a one-hour reminder is set for an hour before the start, and is pushed when due', async ({
  openApp,
}) => {
  const player = await createPlayer();
  const tournament = await createTournamentIn(HOUR_MS + 20 * MINUTE_MS);
  const remindAt = getStartInstant(tournament) - HOUR_MS;
  const app = await openApp(player, { path: `/tournaments/${tournament.id}` });

  await app.press('1 hour before', 'tab');
  await app.press('Add to schedule');
  await app.expectText(app.t('schedule.added.hour'));
  expect((await readScheduleEntry(player, tournament)).remindAt).toBe(remindAt);
  await expect
    .poll(() => app.getEvents('notificationScheduled'))
    .toMatchObject([{ time: remindAt }]);

  // The project is shared, so the entry is made due instead of running the job as of a later time.
  const entryPath = getEntryPath(player.id, tournament.id);
  await writeDocument(entryPath, { remindAt: Date.now() - 1 });
  await sendReminders.handler(sharedContext);

  const expectedMessage = { title: `Reminder: ${tournament.name}` };
  await expect.poll(() => app.getEvents('pushReceived')).toMatchObject([expectedMessage]);
  expect(await app.getEvents('notificationDisplayed')).toMatchObject([expectedMessage]);
});

test('the schedule changes a reminder, exports and removes a tournament', async ({ openApp }) => {
  const player = await createPlayer();
  const tournament = await createTournament({ ...REGION, name: createId('Open') });
  await createScheduleEntry(player, tournament, 'day');
  const app = await openApp(player, { path: '/schedule' });
  await app.expectText('Reminder 1 day before');

  async function chooseAction(label) {
    await app.press(`Options for ${tournament.name}`);
    await app.press(label);
  }

  await chooseAction('Change the reminder');
  await app.press('Off', 'radio');
  await expect.poll(() => countEvents(app, 'notificationCancelled')).toBe(1);

  await chooseAction('Add to phone calendar');
  await expect.poll(() => countEvents(app, 'calendarEvent')).toBe(1);

  await chooseAction('Remove from schedule');
  await app.expectText('Nothing planned yet');
});
