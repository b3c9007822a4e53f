import { buildTournament } from '../../testing/buildTournament.js';
import { createNotificationMessage } from '../notifications.js';
import { HOUR_MS } from '../time.js';
import { createCalendarEvent } from './calendarEvent.js';
import { createEntry, getEntryUpdate } from './entries.js';
import { getPhase } from './phase.js';
import { createReminderNotification, getAvailableReminders, getReminderTime } from './reminders.js';

const JANUARY = Date.parse('2027-01-10T12:00Z');
const tournament = buildTournament({ startDate: '2027-03-05', startTime: '19:00' });
const martiniqueTournament = { ...tournament, region: 'Martinique', startTime: '21:00' };

const buildEntry = (overrides) =>
  createEntry({ userId: 'ada', tournament, reminder: 'day', currentTime: JANUARY, ...overrides });

describe('the reminder time', () => {
  test.each([
    ['in winter', '2027-03-05', '19:00', 'day', '2027-03-04T18:00Z'],
    ['in winter', '2027-03-05', '19:00', 'hour', '2027-03-05T17:00Z'],
    ['without a start time', '2027-03-05', null, 'hour', '2027-03-05T07:00Z'],
    ['across the change to summer time', '2027-03-28', '09:00', 'day', '2027-03-27T08:00Z'],
    ['after the change to summer time', '2027-03-28', '09:00', 'hour', '2027-03-28T06:00Z'],
    ['across the skipped hour', '2027-03-28', '03:30', 'hour', '2027-03-28T00:30Z'],
    ['across the change to winter time', '2027-10-31', '09:00', 'day', '2027-10-30T07:00Z'],
  ])('%s: %s %s, one %s before', (_name, startDate, startTime, reminder, expectedTime) => {
    const time = getReminderTime(buildTournament({ startDate, startTime }), reminder);
    expect(time).toBe(Date.parse(expectedTime));
  });

  test('follows the time zone of the region', () => {
    expect(getReminderTime(martiniqueTournament, 'hour')).toBe(Date.parse('2027-03-06T00:00Z'));
  });

  test.each([
    ['2027-03-04T17:59Z', ['day', 'hour', 'off']],
    ['2027-03-04T18:00Z', ['hour', 'off']],
    ['2027-03-05T17:00Z', ['off']],
  ])('at %s the choices are %j', (time, expectedReminders) => {
    expect(getAvailableReminders(tournament, Date.parse(time))).toEqual(expectedReminders);
  });

  test('falls back to one hour once the previous day has passed', () => {
    const entry = buildEntry({ currentTime: Date.parse('2027-03-05T10:00Z') });
    expect(entry.remindAt).toBe(getReminderTime(tournament, 'hour'));
  });
});

describe('a Friday at 21:00 in Martinique', () => {
  test.each([
    ['en', 'Friday 5 March at 21:00'],
    ['fr', 'vendredi 5 mars à 21:00'],
  ])('is a Friday in the %s reminder', (language, expectedText) => {
    const notification = createReminderNotification(
      buildEntry({ tournament: martiniqueTournament }),
    );
    expect(createNotificationMessage(notification, { language }).body).toContain(expectedText);
  });

  test('starts today when it is already Saturday in Paris', () => {
    expect(getPhase(martiniqueTournament, Date.parse('2027-03-06T00:30Z')).name).toBe('today');
  });

  test('is exported in the time zone of Martinique', () => {
    expect(createCalendarEvent(martiniqueTournament)).toMatchObject({
      startTime: Date.parse('2027-03-06T01:00Z'),
      endTime: Date.parse('2027-03-06T03:59Z'),
      timeZone: 'America/Martinique',
    });
  });
});

test.each([
  ['2027-03-03T12:00Z', 'later'],
  ['2027-03-03T23:00Z', 'tomorrow'],
  ['2027-03-05T17:59Z', 'today'],
  ['2027-03-05T18:00Z', 'inProgress'],
  ['2027-03-05T23:00Z', 'past'],
])('at %s the phase is %s', (time, expectedName) => {
  expect(getPhase(tournament, Date.parse(time)).name).toBe(expectedName);
});

describe('a change of tournament', () => {
  const getUpdate = (changes, currentTime = JANUARY) =>
    getEntryUpdate(buildEntry(), { ...tournament, ...changes }, currentTime);

  test.each([
    [{ startTime: '20:00' }, 'tournamentRescheduled'],
    [{ endDate: '2027-03-06' }, 'tournamentRescheduled'],
    [{ venueText: 'Padel du Lac' }, 'tournamentRelocated'],
    [{ status: 'cancelled' }, 'tournamentCancelled'],
    [{ name: 'Nocturne de mars' }, null],
  ])('%j notifies %s', (changes, expectedType) => {
    expect(getUpdate(changes).notificationType).toBe(expectedType);
  });

  test('moves the reminder with the start', () => {
    expect(getUpdate({ startTime: '20:00' }).changes.remindAt).toBe(
      buildEntry().remindAt + HOUR_MS,
    );
  });

  test('leaves the reminder alone when the start is the same', () => {
    expect(getUpdate({ endDate: '2027-03-06' }).changes).not.toHaveProperty('reminderSent');
  });

  test('is ignored once the tournament has ended', () => {
    expect(getUpdate({ status: 'cancelled' }, Date.parse('2027-03-07'))).toBeNull();
  });
});
