import { createClub } from '../../functions/testing/clubs.js';
import { createId, readDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createPost } from '../../functions/testing/posts.js';
import { expect, test } from '../support/fixtures.mjs';
import { fillClubForm } from './fillClubForm.mjs';
import { runAdminCommand } from './runAdminCommand.mjs';

test('a player creates a club, and an operator verifies it', async ({ openApp }) => {
  const app = await openApp(await createPlayer(), { path: '/clubs' });
  await app.press('Create a club');
  await fillClubForm(app);
  await app.press('Create the club');
  await expect(app.getButton('Manage the club')).toBeVisible();
  await app.expectText('Unverified');

  await runAdminCommand('verify-club', app.page.url().split('/').at(-1));
  await app.restart();
  await app.expectText('Verified');
});

test('a manager edits the club and its logo, then hands it over', async ({ openApp }) => {
  const manager = await createPlayer();
  const successor = await createPlayer({ displayName: createId('Gwen') });
  const club = await createClub({ managerIds: [manager.id] });
  const app = await openApp(manager, { path: `/clubs/${club.id}` });

  await app.press('Manage the club');
  await app.press('Edit the club');
  await app.press('Choose a logo');
  await expect(app.getButton('Remove the logo')).toBeVisible();
  await app.fill('Club name', 'Padel de la Rade');
  await app.press('Save');
  await expect(app.getByRole('heading', 'Padel de la Rade')).toBeVisible();

  await app.press('Manage the club');
  await app.press('Managers');
  await app.press('Add a manager');
  await app.fill('Player’s name', successor.displayName);
  await app.press(new RegExp(`^${successor.displayName}`));
  await app.press('Add');
  await app.press('Leave this role');
  await app.press('Leave');
  await expect(app.getButton('Follow')).toBeVisible();
  expect((await readDocument(`clubs/${club.id}`)).managerIds).toEqual([successor.id]);
});

test('a player finds a club, follows it and sees its post in the feed', async ({ openApp }) => {
  const manager = await createPlayer();
  const club = await createClub({ name: createId('Étoile'), managerIds: [manager.id] });
  const author = { uploaderId: manager.id, authorType: 'club', authorId: club.id };
  await createPost({ ...author, kind: 'news', caption: 'Two new courts' });
  const app = await openApp(await createPlayer(), { path: '/clubs' });

  await app.fill('Club name', club.name.replace('É', 'e'));
  await app.press(new RegExp(`^${club.name}`));
  await app.press('Follow');
  await app.expectText('Follower');
  await app.open('/');
  await app.expectText('Two new courts');
});

test('an organizer request stays pending until an operator grants it', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/organizer' });
  await app.fill('Who do you organize for?', 'Comité du Golfe');
  await app.fill('Your tournaments', 'One P100 a month in Vannes.');
  await app.press('Send my request');
  await app.expectText('Request under review');
  expect(await runAdminCommand('list-organizer-requests')).toContain(player.id);

  await runAdminCommand('grant-organizer', player.id);
  await app.expectText('You are an organizer');
});
