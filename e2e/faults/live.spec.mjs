import { livePaths } from '../../functions/domain/live/session.js';
import { readDocument } from '../../functions/testing/emulator.js';
import { createLiveMatch, openBroadcaster, startBroadcast, tapPoints } from '../live/liveMatch.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { pressAndLoseResponse, restartOnline } from './loseResponses.mjs';

const COMMIT_URL = /documents:commit/;

const isCommit = (request) => COMMIT_URL.test(request.url());
const pollSession = (match) => expect.poll(() => readDocument(livePaths.session(match.id)));

/** Resolves once the server has a first point, so that no write of the score is pending. */
async function broadcastFirstPoint(openApp) {
  const { host, match } = await createLiveMatch();
  const app = await openBroadcaster(openApp, host, match);
  await tapPoints(app, 'A');
  await pollSession(match).toMatchObject({ pointLog: 'A' });
  return { app, match };
}

test('a host goes live again after a start without a response', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const app = await openApp(host, { path: `/live/${match.id}/broadcast` });
  await pressAndLoseResponse(app, app.t('live.setup.start'));
  await restartOnline(app);

  await startBroadcast(app);
  await tapPoints(app, 'B');
  await pollSession(match).toMatchObject({ state: 'live', hostId: host.id, pointLog: 'B' });
});

test('a point whose request fails arrives without another tap', async ({ openApp }) => {
  const { app, match } = await broadcastFirstPoint(openApp);
  await app.page.route(COMMIT_URL, (route) => route.abort());
  await Promise.all([app.page.waitForEvent('requestfailed', isCommit), tapPoints(app, 'B')]);

  await app.page.unroute(COMMIT_URL);

  await pollSession(match).toMatchObject({ pointLog: 'AB' });
});

test('a point that arrives after the next one does not stop the broadcast', async ({ openApp }) => {
  const { app, match } = await broadcastFirstPoint(openApp);
  const delayedRoutes = [];
  await app.page.route(COMMIT_URL, (route) =>
    route.request().postData().includes('"AB"') ? delayedRoutes.push(route) : route.continue(),
  );
  await tapPoints(app, 'BB');
  await pollSession(match).toMatchObject({ pointLog: 'ABB' });

  const refusal = app.page.waitForResponse((response) => response.status() === 403);
  await delayedRoutes[0].continue();
  await (await refusal).finished();
  await tapPoints(app, 'A');

  await pollSession(match).toMatchObject({ pointLog: 'ABBA' });
});

test('a restart sends the points whose requests failed', async ({ openApp }) => {
  const { app, match } = await broadcastFirstPoint(openApp);
  await app.page.route(COMMIT_URL, (route) => route.abort());
  await tapPoints(app, 'B');
  await app.waitForStoredText('"pointLog":"AB"');
  await app.stop();
  await app.page.unroute(COMMIT_URL);

  await app.open('/');

  await pollSession(match).toMatchObject({ pointLog: 'AB' });
});
