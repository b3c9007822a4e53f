import { getDemoMediaUrl } from '../../dev/devServerUrls.mjs';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { readDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createPost, createPosts } from '../../functions/testing/posts.js';
import { expect, test } from '../support/fixtures.mjs';
import { createFollower, fillPhotoPost, openComposer } from './actions.mjs';

test('a new post waits behind the pill without moving the list', async ({ openApp }) => {
  const author = await createPlayer();
  await createPost({ uploaderId: author.id, caption: 'First' });
  const app = await openApp(await createFollower([author]));
  await app.expectText('First');
  const initialBox = await app.getText('First').boundingBox();

  await createPost({ uploaderId: author.id, caption: 'Second' });
  await expect(app.getButton('New posts')).toBeVisible();
  expect(await app.getText('First').boundingBox()).toEqual(initialBox);

  await app.press('New posts');
  await app.expectText('Second');
});

test('scrolling pauses a video and loads the next page', async ({ openApp }) => {
  const player = await createPlayer();
  const video = { mediaUrl: getDemoMediaUrl(player.id, 'rally.mp4'), mediaType: 'video' };
  await createPosts(
    Array.from({ length: 25 }, (_post, index) => ({
      uploaderId: player.id,
      caption: `Post ${index}`,
      createdAt: Date.now() - index * MINUTE_MS,
      ...(index === 0 && video),
    })),
  );
  const app = await openApp(player, { reducedMotion: 'no-preference' });
  await expect(app.page.locator('video')).toHaveJSProperty('paused', false);

  await app.page.mouse.move(200, 500);
  await app.page.mouse.wheel(0, 500);
  await expect(app.page.locator('video')).toHaveJSProperty('paused', true);

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getText('Post 24')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a failed upload survives a restart, and its retry posts once', async ({ openApp }) => {
  const app = await openApp(await createPlayer(), { controls: { mediaStoreMode: 'failing' } });
  await openComposer(app);
  await fillPhotoPost(app, 'Golden point');
  await app.press('Publish');
  await app.expectText('Post not sent');
  await app.press('Close');
  await app.waitForStoredText('uploadFailed');

  await app.updateControls({ mediaStoreMode: 'normal' });
  await app.restart();
  await app.press('Retry');
  await expect(app.getByRole('article')).toContainText(['Golden point']);
  await expect(app.getByRole('article')).toHaveCount(1);
  await expect(app.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 1080);
  await expect(app.getText('Post not sent')).toBeHidden();
});

test('offline, the feed shows from storage and a post waits', async ({ openApp }) => {
  const player = await createPlayer();
  await createPost({ uploaderId: player.id, caption: 'Stored post' });
  const app = await openApp(player);
  await app.expectText('Stored post');
  await app.waitForStoredText('"feed","home","pages"');
  await app.updateControls({ isOffline: true });
  await app.restart();
  await app.expectText('Stored post');

  await openComposer(app);
  await fillPhotoPost(app, 'Written offline');
  await app.press('Publish');
  await app.expectText('Waiting for a connection');
  await app.updateControls({ isOffline: false });
  await expect(app.getByRole('article').filter({ hasText: 'Written offline' })).toBeVisible();
});

test('the author deletes a post', async ({ openApp }) => {
  const player = await createPlayer();
  const post = await createPost({ uploaderId: player.id });
  const app = await openApp(player);
  await app.press('More options');
  await app.press('Delete');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await app.expectText('Follow players or clubs');
  expect(await readDocument(`posts/${post.id}`)).toBeNull();
});
