import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createPost } from '../../functions/testing/posts.js';
import { expect, test } from '../support/fixtures.mjs';
import { createFollower } from './actions.mjs';

test("a story leaves a follower's story bar after 25 hours", async ({ openApp }) => {
  const author = await createPlayer({ displayName: 'Nora Faure' });
  const followerApp = await openApp(await createFollower([author]), {
    beforeLoad: (page) => page.clock.install(),
  });
  const authorApp = await openApp(author);

  await authorApp.press('Add a story');
  await authorApp.press('Take a photo');
  await authorApp.press('Publish');
  await expect(followerApp.getButton('Nora Faure, new story')).toBeVisible();

  await followerApp.page.clock.fastForward(25 * HOUR_MS);
  await expect(followerApp.getButton(/Nora Faure/)).toBeHidden();
});

test('swiping down closes a story, which is then marked as seen', async ({ openApp }) => {
  const author = await createPlayer({ displayName: 'Nora Faure' });
  const expiresAt = Date.now() + DAY_MS;
  await createPost({ uploaderId: author.id, kind: 'story', expiresAt });
  const app = await openApp(await createFollower([author]));
  await app.press('Nora Faure, new story');
  await app.press('Pause');

  await app.page.mouse.move(200, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(200, 600, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.getButton('Nora Faure, story seen')).toBeVisible();
});
