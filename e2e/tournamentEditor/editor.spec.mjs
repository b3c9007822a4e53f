import { getCalendarDate } from '../../functions/domain/time.js';
import { addCalendarDays } from '../../functions/domain/tournaments/dates.js';
import { createId } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createScheduleEntry } from '../../functions/testing/schedule.js';
import { createTournament } from '../../functions/testing/tournaments.js';
import { expect, test } from '../support/fixtures.mjs';

const getDateIn = (dayCount) => addCalendarDays(getCalendarDate(Date.now()), dayCount);

async function chooseFirstDay(app, date) {
  await app.press(/^First day/);
  await app.page.getByLabel('Date', { exact: true }).fill(date);
  await app.press(app.t('ui.confirm'));
}

test('an organizer publishes a tournament with a map pin, and finds it in their list', async ({
  openApp,
}) => {
  const name = createId('Open');
  const app = await openApp(await createPlayer({ isOrganizer: true }), { path: '/my-tournaments' });
  await app.press('Create a tournament');

  await app.fill('Name', name);
  await app.press('P250', 'radio');
  await app.press('Mixed', 'radio');
  await app.press('Continue');

  await chooseFirstDay(app, getDateIn(10));
  await app.press('Continue');

  await app.fill('Venue', 'Padel de l’Argoat');
  await app.fill('Town', 'Pontivy');
  await app.press('Position');
  await app.page.getByTestId('map').click();
  await app.press('Confirm this position');
  await app.press('Indoor', 'radio');
  await app.press('Continue');

  await app.press('Publish');
  await expect(app.getByRole('heading', name)).toBeVisible();
  await app.press(app.t('ui.back'));
  await expect(app.getButton(`Manage ${name}`)).toBeVisible();
});

test('a new date, then a cancellation, reach a player who scheduled it', async ({ openApp }) => {
  const [organizer, player] = await Promise.all([
    createPlayer({ isOrganizer: true }),
    createPlayer(),
  ]);
  const tournament = await createTournament({
    name: createId('Open'),
    organizerId: organizer.id,
    region: 'Bretagne',
    city: 'Pontivy',
    lat: 48.07,
    lng: -2.96,
  });
  await createScheduleEntry(player, tournament, 'day');
  const playerApp = await openApp(player, { path: '/schedule' });
  const app = await openApp(organizer, { path: `/tournaments/${tournament.id}` });
  const getTitles = async () =>
    (await playerApp.getEvents('notificationDisplayed')).map(({ title }) => title);
  await app.expectText(organizer.displayName);

  await app.press('More options');
  await app.press('Edit');
  await app.press('Continue');
  await chooseFirstDay(app, getDateIn(20));
  await app.press('Save');
  await expect.poll(getTitles).toEqual(['Tournament rescheduled']);

  await app.press('More options');
  await app.press('Cancel tournament');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Cancel tournament' })
    .click();
  await expect.poll(getTitles).toEqual(['Tournament rescheduled', 'Tournament cancelled']);
  await playerApp.expectText('Cancelled');
});
