import { HOST, PORTS } from '../../../dev/emulatorSettings.mjs';
import { DAY_MS } from '../../domain/time.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import {
  createId,
  createIsolatedContext,
  readDocument,
  writeDocument,
} from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { notify } from '../shared/notify.js';
import { deliverNotification } from './deliverNotification.js';
import { transferDeviceToken } from './transferDeviceToken.js';

async function registerDevice(context, userId, token, registeredAt = 1) {
  const path = `deviceTokens/${userId}_${token}`;
  await writeDocument(path, { userId, token, platform: 'android', registeredAt }, context);
  return readDocument(path, context);
}

describe('deliverNotification', () => {
  const NOTIFICATION_PATH = 'notifications/recipient_follower';
  let context;
  let send;

  async function writeNotification(currentTime = context.currentTime) {
    const batch = context.db.batch();
    notify(
      batch,
      { ...context, currentTime },
      {
        userId: 'recipient',
        eventKey: 'follower',
        type: 'newFollower',
        actorId: 'actor',
        path: '/players/actor',
      },
    );
    await batch.commit();
    return readDocument(NOTIFICATION_PATH, context);
  }

  const runTrigger = (notification) => deliverNotification.handler(context, notification);
  const getSentMessages = () => send.mock.calls.map(([{ message }]) => message);

  beforeEach(async () => {
    send = jest.fn(async () => ({ invalidTokens: [] }));
    context = createIsolatedContext({ pushSender: { send } });
    await Promise.all([
      createPlayer({ id: 'recipient' }, context),
      createPlayer({ id: 'actor', displayName: 'Léo Bernard' }, context),
      registerDevice(context, 'recipient', 'phone'),
      registerDevice(context, 'actor', 'other-phone'),
    ]);
  });

  test('pushes to every device of the recipient and no other', async () => {
    await registerDevice(context, 'recipient', 'tablet', 2);
    await runTrigger(await writeNotification());
    expect(send.mock.calls[0][0].tokens).toEqual(['tablet', 'phone']);
  });

  test('writes the message in the language of the recipient', async () => {
    await writeDocument('settings/recipient', { language: 'fr' }, context);
    await runTrigger(await writeNotification());
    expect(getSentMessages()).toMatchObject([
      { body: 'Léo Bernard te suit.', path: '/players/actor', recipientId: 'recipient' },
    ]);
  });

  test('pushes when only another category is muted', async () => {
    await writeDocument('settings/recipient', { mutedCategories: ['live'] }, context);
    await runTrigger(await writeNotification());
    expect(send).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the category is muted', 'settings/recipient', { mutedCategories: ['followers'] }],
    ['the actor is blocked', 'relations/recipient', { hiddenUserIds: ['actor'] }],
    ['the recipient is deleted', 'users/recipient', { deletedAt: 1 }],
    ['the notification is already read', NOTIFICATION_PATH, { isRead: true }],
  ])('pushes nothing when %s', async (_condition, path, changes) => {
    const notification = await writeNotification();
    await writeDocument(path, changes, context);
    await runTrigger(notification);
    expect(send).not.toHaveBeenCalled();
  });

  test('pushes nothing for a deleted notification', async () => {
    const notification = await writeNotification();
    await context.db.doc(NOTIFICATION_PATH).delete();
    await runTrigger(notification);
    expect(send).not.toHaveBeenCalled();
  });

  test('a repeated trigger pushes once', async () => {
    const notification = await writeNotification();
    await runTrigger(notification);
    await runTrigger(notification);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a rewritten notification pushes again under a new message id', async () => {
    await runTrigger(await writeNotification());
    await runTrigger(await writeNotification(context.currentTime + DAY_MS));
    expect(new Set(getSentMessages().map(({ id }) => id)).size).toBe(2);
  });

  test('a retry sends a push that failed', async () => {
    const notification = await writeNotification();
    send.mockRejectedValueOnce(new Error('Push vendor unavailable'));
    await expect(runTrigger(notification)).rejects.toThrow('Push vendor unavailable');
    await runTrigger(notification);
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('removes only the tokens that the vendor has retired', async () => {
    await registerDevice(context, 'recipient', 'tablet');
    send.mockResolvedValue({ invalidTokens: ['tablet'] });
    await runTrigger(await writeNotification());
    expect(await readDocument('deviceTokens/recipient_tablet', context)).toBeNull();
    expect(await readDocument('deviceTokens/recipient_phone', context)).not.toBeNull();
  });

  test('leaves the notification in the inbox when there is no push sender', async () => {
    const notification = await writeNotification();
    await deliverNotification.handler({ ...context, pushSender: undefined }, notification);
    expect(await readDocument(NOTIFICATION_PATH, context)).toEqual(notification);
  });
});

test('a token stays with its last account only, whatever the order of the triggers', async () => {
  const context = createIsolatedContext();
  const earlierRegistration = await registerDevice(context, 'first', 'phone', 1);
  const laterRegistration = await registerDevice(context, 'second', 'phone', 2);

  await transferDeviceToken.handler(context, laterRegistration);
  await transferDeviceToken.handler(context, earlierRegistration);

  const { docs } = await context.db.collection('deviceTokens').get();
  expect(docs.map(({ id }) => id)).toEqual(['second_phone']);
});

test('a follow reaches the phone of the followed player', async () => {
  const token = createId('token');
  const [follower, target] = await Promise.all([createSignedInPlayer(), createPlayer()]);
  await registerDevice(undefined, target.id, token);

  await follower.call('players', 'setFollow', {
    targetType: 'user',
    targetId: target.id,
    isFollowing: true,
  });

  const message = await waitUntil(async () => {
    const response = await fetch(`http://${HOST}:${PORTS.devServer}/push/${token}`);
    return (await response.json())[0];
  });
  expect(message).toMatchObject({ title: 'New follower', path: `/players/${follower.id}` });
});
