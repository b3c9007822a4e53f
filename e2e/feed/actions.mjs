import { writeDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';

export async function createFollower(followedPlayers) {
  const follower = await createPlayer({ displayName: 'Louise Garnier' });
  const followedUserIds = followedPlayers.map(({ id }) => id);
  await writeDocument(`relations/${follower.id}`, { followedUserIds });
  return follower;
}

export async function openComposer(app) {
  await app.press(app.t('feed.create'));
  await app.press(app.t('feed.composer.title'));
}

/** In the composer: writes `caption` and attaches the gallery's photo. */
export async function fillPhotoPost(app, caption) {
  await app.fill(app.t('feed.composer.caption'), caption);
  await app.press(app.t('feed.composer.gallery'));
  await app.getButton(app.t('feed.media.remove.photo')).waitFor();
}
