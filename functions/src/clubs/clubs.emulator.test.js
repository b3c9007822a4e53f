import { MAX_MANAGER_COUNT } from '../../domain/clubs/club.js';
import { CLUB_VALUES } from '../../testing/buildClub.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createClub } from '../../testing/clubs.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayer, createPlayers } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { createTournament, readCatalogEntries } from '../../testing/tournaments.js';
import { setMediaBaseUrl } from '../feed/mediaBaseUrl.js';
import { archiveClub, setClubVerification } from './clubStatus.js';
import { releaseManagedClubs } from './releaseManagedClubs.js';

let context;
let manager;
let player;
let clubId;

const runAs = (caller, command, input) => runCommandAs(context, caller, 'clubs', command, input);
const readClub = (id = clubId) => readDocument(`clubs/${id}`, context);
const addManager = (userId, caller = manager) => runAs(caller, 'addManager', { clubId, userId });
const removeManager = (userId, caller = manager) =>
  runAs(caller, 'removeManager', { clubId, userId });
const getMediaUrl = ({ id }) => `https://media.example.com/${id}/logo`;
const setLogo = (caller, url = getMediaUrl(caller)) =>
  runAs(caller, 'setClubImage', { clubId, field: 'logoUrl', url });

beforeEach(async () => {
  context = createIsolatedContext({ mediaRemover: { remove: jest.fn() } });
  await setMediaBaseUrl(context, 'https://media.example.com');
  [manager, player] = await createPlayers(2, {}, context);
  ({ id: clubId } = await createClub({ managerIds: [manager.id] }, context));
});

describe('createClub', () => {
  const create = (id, changes, caller = player) =>
    runAs(caller, 'createClub', { clubId: id, values: { ...CLUB_VALUES, ...changes } });

  test('makes its creator the manager of an unverified club', async () => {
    await create('first');
    expect(await readClub('first')).toMatchObject({ managerIds: [player.id], isVerified: false });
  });

  test('applies a retry once', async () => {
    await create('first');
    await create('first');
    expect((await readDocument(`usage/${player.id}`, context)).counts).toEqual({ clubs: 1 });
  });

  test('does not rename a verified club', async () => {
    await create('first');
    await setClubVerification(context, 'first', true);
    await create('first', { name: 'Padel de la Rade' });
    expect((await readClub('first')).name).toBe(CLUB_VALUES.name);
  });

  test('saves the values that changed before a retry', async () => {
    await create('first');
    await create('first', { name: 'Padel de la Rade' });
    expect((await readClub('first')).name).toBe('Padel de la Rade');
  });

  test('refuses the id of a club that others manage', async () => {
    await create('first', {}, manager);
    await expect(create('first')).toBeRefusedWith('forbidden');
  });

  test('refuses the id of a player', async () => {
    await createPlayer({ id: 'someone' }, context);
    await expect(create('someone')).toBeRefusedWith('forbidden');
  });

  test('refuses a fourth club in a day', async () => {
    for (const id of ['first', 'second', 'third']) {
      await create(id);
    }
    await expect(create('fourth')).toBeRefusedWith('dailyLimitReached');
  });

  test.each([{ isVerified: true }, { position: { lat: 0, lng: 0 } }, { position: null }])(
    'refuses %j',
    (changes) => expect(create('first', changes)).toBeRefusedWith('invalidInput'),
  );
});

describe('managers', () => {
  test('a manager adds a manager', async () => {
    await addManager(player.id);
    expect((await readClub()).managerIds).toEqual([manager.id, player.id]);
  });

  test('a new manager is notified', async () => {
    await addManager(player.id);
    const path = `notifications/${player.id}_manager_${clubId}`;
    expect(await readDocument(path, context)).toMatchObject({ type: 'clubManagerAdded' });
  });

  test('a player cannot make themselves a manager', () =>
    expect(addManager(player.id, player)).toBeRefusedWith('forbidden'));

  test('a player cannot remove a manager', () =>
    expect(removeManager(manager.id, player)).toBeRefusedWith('forbidden'));

  test('a player who blocked the manager cannot be added', async () => {
    const block = { userId: manager.id, isBlocked: true };
    await runCommandAs(context, player, 'safety', 'setBlock', block);
    await expect(addManager(player.id)).toBeRefusedWith('playerUnavailable');
  });

  test('a full club takes no more managers', async () => {
    for (const { id } of await createPlayers(MAX_MANAGER_COUNT - 1, {}, context)) {
      await addManager(id);
    }
    await expect(addManager(player.id)).toBeRefusedWith('managerLimitReached');
  });

  test('the last manager cannot leave', () =>
    expect(removeManager(manager.id)).toBeRefusedWith('lastManager'));

  test('a manager cannot leave the club to a suspended one', async () => {
    await addManager(player.id);
    await writeDocument(`users/${player.id}`, { suspendedAt: 1 }, context);
    await expect(removeManager(manager.id)).toBeRefusedWith('lastManager');
  });

  test('one manager remains when two leave at once', async () => {
    const managers = await Promise.all([createSignedInPlayer(), createSignedInPlayer()]);
    const club = await createClub({ managerIds: managers.map(({ id }) => id) });
    await Promise.allSettled(
      managers.map(({ id, call }) =>
        call('clubs', 'removeManager', { clubId: club.id, userId: id }),
      ),
    );
    expect((await readDocument(`clubs/${club.id}`)).managerIds).toHaveLength(1);
  });

  test('the club is archived when its two managers are deleted at once', async () => {
    await addManager(player.id);
    await Promise.all([manager, player].map(({ id }) => releaseManagedClubs(context, id)));
    expect(await readClub()).toMatchObject({ isArchived: true, managerIds: [] });
  });
});

describe('setClubImage', () => {
  test('removes the replaced file of another manager', async () => {
    await addManager(player.id);
    await setLogo(player);
    await setLogo(manager);
    expect(context.mediaRemover.remove.mock.calls).toEqual([[getMediaUrl(player)]]);
  });

  test('keeps the file on a retry', async () => {
    await setLogo(manager);
    await setLogo(manager);
    expect(context.mediaRemover.remove).not.toHaveBeenCalled();
  });

  test('refuses a file that another player uploaded', () =>
    expect(setLogo(manager, getMediaUrl(player))).toBeRefusedWith('forbidden'));

  test('refuses a file outside the media store', () =>
    expect(setLogo(manager, `https://tracker.example.org/${manager.id}/logo`)).toBeRefusedWith(
      'forbidden',
    ));

  test('refuses a non-manager', () => expect(setLogo(player)).toBeRefusedWith('forbidden'));
});

describe('operator changes', () => {
  test('verifying a club clears the label of its tournaments in the catalog', async () => {
    await createTournament({ clubId, isClubUnverified: true }, context);
    await setClubVerification(context, clubId, true);
    expect(await readCatalogEntries(context)).toMatchObject([{ isClubUnverified: false }]);
  });

  test('archiving a club cancels its upcoming tournaments only', async () => {
    const upcoming = await createTournament({ clubId }, context);
    const past = await createTournament({ clubId, startDate: '2027-01-02' }, context);
    await archiveClub(context, clubId);
    const readStatus = async ({ id }) => (await readDocument(`tournaments/${id}`, context)).status;
    expect([await readStatus(upcoming), await readStatus(past)]).toEqual([
      'cancelled',
      'scheduled',
    ]);
  });
});
