import { createClient, createSignedInPlayer } from '../testing/clients.js';
import { features } from './features.js';

const commands = Object.entries(features).flatMap(([featureName, feature]) =>
  Object.entries(feature.commands ?? {}).map(([name, command]) => ({
    featureName,
    name,
    ...command,
  })),
);

function createInputWithEveryField(schema, value) {
  const fieldNames = [...Object.keys(schema.fields), 'unknownField'];
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, value]));
}

let signedOutClient;
let player;
let suspendedPlayer;

beforeAll(async () => {
  signedOutClient = await createClient(null);
  player = await createSignedInPlayer();
  suspendedPlayer = await createSignedInPlayer({ suspendedAt: 1 });
});

describe.each(commands)(
  '$featureName.$name',
  ({ featureName, name, schema, allowsInactiveCaller }) => {
    test('refuses a signed-out caller', () =>
      expect(signedOutClient.call(featureName, name, {})).toBeRefusedWith('unauthenticated'));

    test('refuses wrong types', () =>
      expect(
        player.call(featureName, name, createInputWithEveryField(schema, [[true]])),
      ).toBeRefusedWith('invalidInput'));

    test('refuses oversized input', () =>
      expect(
        player.call(featureName, name, createInputWithEveryField(schema, 'x'.repeat(30_000))),
      ).toBeRefusedWith('invalidInput'));

    if (!allowsInactiveCaller) {
      test('refuses a suspended caller', () =>
        expect(suspendedPlayer.call(featureName, name, {})).toBeRefusedWith('inactiveAccount'));
    }
  },
);

test('a callable refuses an unknown command', () =>
  expect(player.call('players', 'constructor', {})).toBeRefusedWith('invalidInput'));
