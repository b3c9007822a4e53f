import { createIsolatedContext, readDocument } from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import {
  declineOrganizerRequest,
  listOrganizerRequests,
  setOrganizerRole,
} from './organizerRole.js';

const REQUEST = { organization: 'Comité du Golfe', message: 'One P100 a month in Vannes.' };

let context;
let player;

const sendRequest = (input = REQUEST) =>
  runCommandAs(context, player, 'clubs', 'requestOrganizerRole', input);
const readIsOrganizer = async () => (await readDocument(`users/${player.id}`, context)).isOrganizer;

beforeEach(async () => {
  context = createIsolatedContext();
  player = await createPlayer({}, context);
  await sendRequest();
});

test('a request is listed for the operator', async () => {
  expect(await listOrganizerRequests(context)).toMatchObject([{ userId: player.id, ...REQUEST }]);
});

test('a request sent again after a lost response is listed once', async () => {
  await sendRequest();
  expect(await listOrganizerRequests(context)).toHaveLength(1);
});

test('a request does not grant the role', async () => {
  expect(await readIsOrganizer()).toBe(false);
});

test('a request cannot set its own status', () =>
  expect(sendRequest({ ...REQUEST, status: 'granted' })).toBeRefusedWith('invalidInput'));

test('granting gives the role', async () => {
  await setOrganizerRole(context, player.id, true);
  expect(await readIsOrganizer()).toBe(true);
});

test('revoking takes the role back', async () => {
  await setOrganizerRole(context, player.id, true);
  await setOrganizerRole(context, player.id, false);
  expect(await readIsOrganizer()).toBe(false);
});

test.each([
  ['granted', () => setOrganizerRole(context, player.id, true)],
  ['declined', () => declineOrganizerRequest(context, player.id)],
  ['withdrawn', () => runCommandAs(context, player, 'clubs', 'withdrawOrganizerRequest', {})],
])('a %s request is no longer listed', async (_outcome, closeRequest) => {
  await closeRequest();
  expect(await listOrganizerRequests(context)).toEqual([]);
});

test('a declined player can ask again', async () => {
  await declineOrganizerRequest(context, player.id);
  await sendRequest();
  expect(await listOrganizerRequests(context)).toHaveLength(1);
});

test('the role cannot be granted to an unknown id', () =>
  expect(setOrganizerRole(context, 'unknown', true)).toBeRefusedWith('notFound'));
