import { createClub } from '../../functions/testing/clubs.js';
import { writeDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { expect } from '../support/fixtures.mjs';
import { getDemoAccount } from '../support/scenes.mjs';

const CLUB_PATH = '/clubs/demo-club-canuts';

async function openScreen(openApp, account, path, textKey) {
  const app = await openApp(account, { path });
  await app.expectText(app.t(textKey));
  return app;
}

async function openClubTab(openApp, tabName, accountName = 'camille') {
  const app = await openApp(getDemoAccount(accountName), { path: CLUB_PATH });
  await app.press(app.t(`clubs.tabs.${tabName}`), 'tab');
  await expect(app.getByRole('progressbar')).toHaveCount(0);
  return app;
}

async function openOrganizerRequest(openApp, status) {
  const player = await createPlayer();
  await writeDocument(`organizerRequests/${player.id}`, {
    organization: 'Comité de padel du Golfe',
    message: 'Un P100 mixte par mois à Vannes, d’avril à octobre.',
    status,
    createdAt: Date.now(),
  });
  return openScreen(openApp, player, '/organizer', `clubs.organizer.${status}Title`);
}

export const scenes = {
  async list(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/clubs' });
    await app.expectText('Padel des Monts');
    return app;
  },
  announcements: (openApp) => openClubTab(openApp, 'announcements'),
  photos: (openApp) => openClubTab(openApp, 'photos'),
  tournaments: (openApp) => openClubTab(openApp, 'tournaments', 'manager'),
  ranking: (openApp) => openClubTab(openApp, 'ranking'),
  async 'photo-viewer'(openApp) {
    const app = await openClubTab(openApp, 'photos');
    await app.page.getByTestId('clubPhoto').last().click();
    await expect(app.getButton(app.t('clubs.photos.next'))).toBeVisible();
    return app;
  },
  async unverified(openApp) {
    const manager = await createPlayer();
    const name = 'Association Sportive du Padel de la Presqu’île';
    const club = await createClub({ name, managerIds: [manager.id] });
    return openScreen(openApp, manager, `/clubs/${club.id}`, 'clubs.empty.announcements.title');
  },
  async archived(openApp) {
    const club = await createClub({ isArchived: true, managerIds: [] });
    const path = `/clubs/${club.id}`;
    return openScreen(openApp, await createPlayer(), path, 'clubs.empty.archived');
  },
  create: (openApp) =>
    openScreen(openApp, getDemoAccount('camille'), '/club-editor', 'clubs.editor.name'),
  edit: (openApp) =>
    openScreen(
      openApp,
      getDemoAccount('manager'),
      '/club-editor?clubId=demo-club-canuts',
      'clubs.editor.name',
    ),
  async managers(openApp) {
    const managers = await Promise.all(
      ['Maëlle Kerbrat', 'Jean-Baptiste de Saint-Exupéry'].map((displayName) =>
        createPlayer({ displayName }),
      ),
    );
    const club = await createClub({ managerIds: managers.map(({ id }) => id) });
    const app = await openApp(managers[0], { path: `/clubs/${club.id}/managers` });
    await app.expectText(managers[1].displayName);
    return app;
  },
  async 'add-manager'(openApp) {
    const app = await openApp(getDemoAccount('manager'), { path: `${CLUB_PATH}/managers` });
    await app.press(app.t('clubs.managers.add'));
    await app.fill(app.t('clubs.managers.searchPlaceholder'), 'camille');
    await app.expectText(getDemoAccount('camille').displayName);
    return app;
  },
  'organizer-request': (openApp) =>
    openScreen(openApp, getDemoAccount('camille'), '/organizer', 'clubs.organizer.heading'),
  'organizer-pending': (openApp) => openOrganizerRequest(openApp, 'pending'),
  'organizer-declined': (openApp) => openOrganizerRequest(openApp, 'declined'),
};
