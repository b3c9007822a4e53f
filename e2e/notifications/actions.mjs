import { paths } from '../../functions/domain/links.js';
import { notify } from '../../functions/src/shared/notify.js';
import { createId, sharedContext } from '../../functions/testing/emulator.js';

/** Notifies `player` of a follow by `follower` at each of `times`, as the server does. */
export async function notifyFollow(player, follower, times = [Date.now()]) {
  const batch = sharedContext.db.batch();
  for (const currentTime of times) {
    notify(
      batch,
      { ...sharedContext, currentTime },
      {
        userId: player.id,
        eventKey: createId('follower'),
        type: 'newFollower',
        actorId: follower.id,
        path: paths.player(follower.id),
      },
    );
  }
  await batch.commit();
}

export async function getDeviceTokens(player) {
  const query = sharedContext.db.collection('deviceTokens').where('userId', '==', player.id);
  return (await query.get()).docs.map((snapshot) => snapshot.get('token'));
}

export async function signOut(app) {
  await app.press('Sign out');
  await app.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await app.getButton('Continue with Google').waitFor();
}
