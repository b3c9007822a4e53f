import { expect } from '@playwright/test';
import { livePaths } from '../../functions/domain/live/session.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { buildGames } from '../../functions/testing/buildLiveSession.js';
import { writeDocument } from '../../functions/testing/emulator.js';
import { createLiveSession } from '../../functions/testing/liveSessions.js';
import { createLiveMatch, getScoreRow, startBroadcast } from './liveMatch.mjs';

const LANDSCAPE = { viewport: { width: 844, height: 390 } };
const FIRST_SET = buildGames('AABABABAA');
const GAME_POINT = `${FIRST_SET}${buildGames('BABABAAB')}ABABA`;
const WON_MATCH = FIRST_SET + buildGames('BABABABAAA');

async function openSetup(openApp, options) {
  const { host, match } = await createLiveMatch();
  const app = await openApp(host, { path: `/live/${match.id}/broadcast`, ...options });
  await expect(getScoreRow(app, 'B', 0, 0)).toBeVisible();
  return app;
}

async function openBroadcaster(openApp, { pointLog = GAME_POINT, ...options } = {}) {
  const { host, match } = await createLiveMatch();
  await createLiveSession(match, { pointLog });
  const app = await openApp(host, { path: `/live/${match.id}/broadcast`, ...options });
  await app.expectText('Hugo / Inès');
  await startBroadcast(app, 'live.setup.resume');
  return app;
}

async function createWatchedMatch(fields) {
  const liveMatch = await createLiveMatch();
  const startedAt = Date.now() - 42 * MINUTE_MS;
  const { match } = liveMatch;
  await createLiveSession(match, { pointLog: GAME_POINT, hasVideo: true, startedAt, ...fields });
  await writeDocument(livePaths.viewerCount(match.id), { viewerCount: 23 });
  return liveMatch;
}

async function openViewer(openApp, options) {
  const { viewer, match } = await createWatchedMatch();
  const app = await openApp(viewer, { path: `/live/${match.id}`, ...options });
  await expect(getScoreRow(app, 'A', 4, 40)).toBeVisible();
  return app;
}

export const scenes = {
  setup: (openApp) => openSetup(openApp),
  'setup-camera-denied': (openApp) =>
    openSetup(openApp, { ...LANDSCAPE, controls: { deniedPermissions: ['camera'] } }),
  broadcaster: (openApp) => openBroadcaster(openApp),
  'broadcaster-landscape': (openApp) => openBroadcaster(openApp, LANDSCAPE),
  async 'broadcaster-scoreboard-offline'(openApp) {
    const app = await openBroadcaster(openApp, { controls: { missingVendors: ['liveVideo'] } });
    await app.updateControls({ isOffline: true });
    await app.expectText(app.t('live.broadcaster.offline'));
    return app;
  },
  async 'broadcaster-ended'(openApp) {
    const app = await openBroadcaster(openApp, { pointLog: WON_MATCH });
    await app.press(app.t('live.end.action'));
    await expect(app.getByRole('alertdialog')).toBeVisible();
    await app.press(app.t('live.end.confirm'));
    await app.expectText(app.t('live.summary.useScore'));
    return app;
  },
  viewer: (openApp) => openViewer(openApp),
  async 'viewer-reconnecting'(openApp) {
    const app = await openViewer(openApp, { controls: { isLiveVideoDropped: true } });
    await app.expectText(app.t('live.reconnecting'));
    return app;
  },
  'viewer-landscape': (openApp) => openViewer(openApp, LANDSCAPE),
  async 'viewer-interrupted'(openApp) {
    const ending = { state: 'ended', endReason: 'timeout', endedAt: Date.now() };
    const { viewer, match } = await createWatchedMatch(ending);
    const app = await openApp(viewer, { path: `/live/${match.id}` });
    await app.expectText(app.t('live.summary.timeout.title'));
    return app;
  },
  async home(openApp) {
    const app = await openApp((await createWatchedMatch()).viewer);
    await app.expectText(app.t('live.card.watch'));
    return app;
  },
  async 'match-after-broadcast'(openApp) {
    const ending = { state: 'ended', endReason: 'host', endedAt: Date.now() };
    const { host, match } = await createWatchedMatch(ending);
    const app = await openApp(host, { path: `/matches/${match.id}` });
    await app.expectText(app.t('live.summary.useScore'));
    return app;
  },
};
