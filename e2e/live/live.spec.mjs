import { HOST_TIMEOUT_MS, livePaths } from '../../functions/domain/live/session.js';
import { expireLiveSessions } from '../../functions/src/live/expireLiveSessions.js';
import { buildGames } from '../../functions/testing/buildLiveSession.js';
import { readDocument, sharedContext, writeDocument } from '../../functions/testing/emulator.js';
import { createLiveSession } from '../../functions/testing/liveSessions.js';
import { expect, test } from '../support/fixtures.mjs';
import {
  createLiveMatch,
  getScoreRow,
  openBroadcaster,
  startBroadcast,
  tapPoints,
} from './liveMatch.mjs';

const readSession = (match) => readDocument(livePaths.session(match.id));

test("the host goes live and taps +point, and the viewer's score updates", async ({ openApp }) => {
  const { host, viewer, match } = await createLiveMatch();
  const viewerApp = await openApp(viewer);
  const hostApp = await openApp(host, { path: `/matches/${match.id}` });

  await hostApp.press('Go live');
  await startBroadcast(hostApp);
  await viewerApp.press('Watch, Camille is playing');
  await expect(getScoreRow(viewerApp, 'A', 0, 0)).toBeVisible();
  await expect(hostApp.getByRole('img', '1 viewer')).toBeVisible();
  await tapPoints(hostApp, 'A');

  await expect(getScoreRow(viewerApp, 'A', 0, 15)).toBeVisible();
});

test('the score keeps updating while the video reconnects', async ({ openApp }) => {
  const { viewer, match } = await createLiveMatch();
  await createLiveSession(match, { hasVideo: true });
  const app = await openApp(viewer, { path: `/live/${match.id}` });
  await expect(app.page.locator('video')).toBeVisible();

  await app.updateControls({ isLiveVideoDropped: true });
  await app.expectText('Reconnecting…');
  await writeDocument(livePaths.session(match.id), { pointLog: 'BB' });
  await expect(getScoreRow(app, 'B', 0, 30)).toBeVisible();

  await app.updateControls({ isLiveVideoDropped: false });
  await expect(app.page.locator('video')).toBeVisible();
  await expect(app.getText('Reconnecting…')).toBeHidden();
});

test('the large score keeps its position when cards and a badge appear', async ({ openApp }) => {
  const { viewer, match } = await createLiveMatch();
  await createLiveSession(match);
  const app = await openApp(viewer, { path: `/live/${match.id}` });
  const getPosition = async () => (await app.getText('Set 1').boundingBox()).y;
  const initialPosition = await getPosition();

  await writeDocument(livePaths.session(match.id), { pointLog: `${buildGames('ABAB')}AAA` });
  await app.expectText('Game point');

  expect(await getPosition()).toBe(initialPosition);
});

test("the host's viewer count stays in the header row on a narrow screen", async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const app = await openApp(host, {
    path: `/live/${match.id}/broadcast`,
    language: 'fr',
    viewport: { width: 320, height: 568 },
  });
  const getCenterY = async (locator) => {
    const { y, height } = await locator.boundingBox();
    return y + height / 2;
  };

  await startBroadcast(app);

  const cameraButtonY = await getCenterY(app.getButton(app.t('live.camera.flip')));
  expect(await getCenterY(app.getByRole('img', '0 spectateur'))).toBeCloseTo(cameraButtonY, 0);
});

test('points tapped offline outlast a restart and reopen the timed-out session', async ({
  openApp,
}) => {
  const { host, match } = await createLiveMatch();
  const app = await openBroadcaster(openApp, host, match);
  await expect.poll(() => readSession(match)).toMatchObject({ hasVideo: true });
  await app.waitForStoredText('Inès Garnier');
  await app.updateControls({ isOffline: true });
  await tapPoints(app, 'ABBA');
  await app.press('Undo');
  await app.waitForStoredText('"pointLog":"ABB"');
  await writeDocument(livePaths.session(match.id), { heartbeatAt: Date.now() - HOST_TIMEOUT_MS });
  await expireLiveSessions.handler(sharedContext);
  expect(await readSession(match)).toMatchObject({ state: 'ended', pointLog: '' });

  await app.open('/');
  await app.press('Resume, Your broadcast');
  await tapPoints(app, 'B');
  await app.updateControls({ isOffline: false });

  await expect.poll(() => readSession(match)).toMatchObject({ state: 'live', pointLog: 'ABBB' });
});

test('a second phone takes over, and the first one erases nothing', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const firstApp = await openBroadcaster(openApp, host, match);
  await firstApp.updateControls({ isOffline: true });
  await tapPoints(firstApp, 'AAA');
  await tapPoints(await openBroadcaster(openApp, host, match), 'B');
  await expect.poll(() => readSession(match)).toMatchObject({ pointLog: 'B' });

  await firstApp.updateControls({ isOffline: false });

  await firstApp.expectText('This phone is no longer live');
  expect(await readSession(match)).toMatchObject({ state: 'live', pointLog: 'B' });
});

test('ending offers the completed sets and submits nothing', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  await createLiveSession(match, { pointLog: `${buildGames('AAAAABBB')}AAA` });
  const app = await openBroadcaster(openApp, host, match, 'live.setup.resume');
  await tapPoints(app, 'AB');

  await app.press('End');
  await app.press('End the broadcast');
  await app.press('Use this score');

  await expect(app.page).toHaveURL(new RegExp(`/matches/${match.id}/score`));
  await expect
    .poll(() => readSession(match))
    .toMatchObject({ state: 'ended', setScores: [{ a: 6, b: 3 }] });
  expect(await readDocument(`matches/${match.id}`)).toMatchObject({ state: 'ready', sets: [] });
});

test('a viewer reaches the match from the ended session', async ({ openApp }) => {
  const { viewer, match } = await createLiveMatch();
  await createLiveSession(match);
  const app = await openApp(viewer, { path: `/live/${match.id}` });
  await expect(getScoreRow(app, 'A', 0, 0)).toBeVisible();

  await writeDocument(livePaths.session(match.id), { state: 'ended', endReason: 'host' });
  await app.press('See the match');

  await expect(app.page).toHaveURL(`/matches/${match.id}`);
  await app.expectText(match.venueText);
});

test('the match shows the points that were played while its viewer watched', async ({
  openApp,
}) => {
  const { viewer, match } = await createLiveMatch();
  await createLiveSession(match);
  const app = await openApp(viewer, { path: `/matches/${match.id}` });
  await app.press('Watch, Camille is playing');
  await writeDocument(livePaths.session(match.id), { pointLog: 'BB' });
  await expect(getScoreRow(app, 'B', 0, 30)).toBeVisible();

  await app.press('Close');

  await expect(app.getButton('Watch, Camille is playing')).toContainText('30');
});

test('Home shows the points of a host who left the broadcast', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const app = await openBroadcaster(openApp, host, match);
  await app.waitForStoredText('"status":"live"');
  await app.open('/');
  await app.press('Resume, Your broadcast');
  await tapPoints(app, 'AA');
  await expect(getScoreRow(app, 'A', 0, 30)).toBeVisible();

  await app.page.goBack();

  await expect(app.getButton('Resume, Your broadcast')).toContainText('30');
});

test('a host who is online learns that a second phone took over', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const firstApp = await openBroadcaster(openApp, host, match);

  await openBroadcaster(openApp, host, match);

  await expect(firstApp.getText('This phone is no longer live')).toBeVisible();
});
