import { getDemoMediaUrl } from '../../dev/devServerUrls.mjs';
import { HOUR_MS } from '../../functions/domain/time.js';
import { createLiveSession } from '../../functions/testing/liveSessions.js';
import { createMatch } from '../../functions/testing/matches.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createPost } from '../../functions/testing/posts.js';
import { getDemoAccount } from '../support/scenes.mjs';
import { createFollower, fillPhotoPost } from './actions.mjs';

async function openHome(openApp) {
  const app = await openApp(getDemoAccount('camille'));
  await app.getByRole('article').first().waitFor();
  await app.getButton(app.t('feed.stories.unseen', { name: 'Hugo Petit' })).waitFor();
  return app;
}

async function openStory(openApp, name) {
  const app = await openHome(openApp);
  await app.press(app.t('feed.stories.unseen', { name }));
  await app.press(app.t('feed.stories.pause'));
  return app;
}

async function openCamera(openApp, controls) {
  const app = await openApp(await createPlayer(), { controls });
  await app.press(app.t('feed.stories.add'));
  return app;
}

export const scenes = {
  home: openHome,
  async 'home-posts'(openApp) {
    const app = await openHome(openApp);
    await app.page.mouse.move(200, 500);
    await app.page.mouse.wheel(0, 800);
    await app.getButton(app.t('feed.media.open.video')).waitFor();
    return app;
  },
  async 'home-live-and-new-posts'(openApp) {
    const names = ['Nora Faure', 'Théo Girard', 'Manon Blanc', 'Lucas Perrin'];
    const players = await Promise.all(names.map((displayName) => createPlayer({ displayName })));
    const [{ id: uploaderId }] = players;
    await createLiveSession(await createMatch({ players, state: 'ready' }));
    const { id: matchId } = await createMatch({ players, state: 'validated' });
    await createPost({ uploaderId, matchId, caption: 'On n’a rien lâché.' });
    const app = await openApp(await createFollower(players));
    await app.getByRole('article').waitFor();
    await createPost({ uploaderId });
    await app.getButton(app.t('feed.newPosts')).waitFor();
    return app;
  },
  async 'home-empty'(openApp) {
    const app = await openApp(await createPlayer({ displayName: 'Alex Nouveau' }));
    await app.expectText(app.t('feed.empty.title'));
    return app;
  },
  story: (openApp) => openStory(openApp, 'Léo Bernard'),
  async 'story-long-caption'(openApp) {
    const author = await createPlayer({ displayName: 'Marie-Charlotte de La Fontaine' });
    await createPost({
      uploaderId: author.id,
      kind: 'story',
      expiresAt: Date.now() + HOUR_MS,
      caption: 'Trois heures de match, deux tie-breaks et une bandeja pour finir. '
        .repeat(7)
        .trim(),
      mediaUrl: getDemoMediaUrl(author.id, 'court-1.jpg'),
      mediaType: 'photo',
    });
    const app = await openApp(await createFollower([author]));
    await app.press(app.t('feed.stories.unseen', { name: author.displayName }));
    await app.press(app.t('feed.stories.pause'));
    return app;
  },
  'story-result': (openApp) => openStory(openApp, 'Hugo Petit'),
  async camera(openApp) {
    const app = await openCamera(openApp);
    await app.getButton(app.t('feed.camera.shutter.photo')).waitFor();
    return app;
  },
  async 'camera-denied'(openApp) {
    const app = await openCamera(openApp, { deniedPermissions: ['camera'] });
    await app.expectText(app.t('feed.camera.denied.title'));
    return app;
  },
  async composer(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/compose' });
    await fillPhotoPost(app, 'Deux balles de set sauvées, et on n’a plus rien lâché.');
    return app;
  },
  async 'composer-matches'(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/compose' });
    await app.press(app.t('feed.match.link'));
    await app
      .getButton(/Camille/)
      .first()
      .waitFor();
    return app;
  },
  async 'composer-club'(openApp) {
    const path = '/compose?clubId=demo-club-canuts';
    const app = await openApp(getDemoAccount('manager'), { path });
    await app.expectText('Padel des Canuts');
    return app;
  },
  async 'upload-failed'(openApp) {
    const controls = { mediaStoreMode: 'failing' };
    const app = await openApp(await createPlayer(), { path: '/compose', controls });
    await fillPhotoPost(app, 'Quelle soirée !');
    await app.press(app.t('feed.composer.publish'));
    await app.expectText(app.t('feed.drafts.failed'));
    return app;
  },
};
