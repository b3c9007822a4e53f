import { livePaths } from '../../functions/domain/live/session.js';
import { readDocument } from '../../functions/testing/emulator.js';
import { createLiveMatch, startBroadcast, tapPoints } from '../live/liveMatch.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { pressAndLoseResponse, restartOnline } from './loseResponses.mjs';

test('a host goes live again after a start without a response', async ({ openApp }) => {
  const { host, match } = await createLiveMatch();
  const app = await openApp(host, { path: `/live/${match.id}/broadcast` });
  await pressAndLoseResponse(app, app.t('live.setup.start'));
  await restartOnline(app);

  await startBroadcast(app);
  await tapPoints(app, 'B');
  await expect
    .poll(() => readDocument(livePaths.session(match.id)))
    .toMatchObject({ state: 'live', hostId: host.id, pointLog: 'B' });
});
