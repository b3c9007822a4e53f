import { expect } from '@playwright/test';
import { getFollowId } from '../../functions/domain/follows.js';
import { writeDocument } from '../../functions/testing/emulator.js';
import { createMatch } from '../../functions/testing/matches.js';
import { createPlayer } from '../../functions/testing/players.js';

const PLAYER_NAMES = ['Camille Morel', 'Léo Faure', 'Hugo Blanc', 'Inès Garnier'];
const TEAM_NAMES = { A: 'Camille / Léo', B: 'Hugo / Inès' };

/** Creates a ready match, whose first player is `host`, and a `viewer` who follows the host. */
export async function createLiveMatch(matchFields) {
  const [viewer, ...players] = await Promise.all(
    ['Nora Vidal', ...PLAYER_NAMES].map((displayName) => createPlayer({ displayName })),
  );
  const [host] = players;
  const follow = { followerId: viewer.id, targetType: 'user', targetId: host.id };
  await writeDocument(`follows/${getFollowId(follow)}`, { ...follow, createdAt: Date.now() });
  await writeDocument(`relations/${viewer.id}`, { followedUserIds: [host.id] });
  return { host, viewer, players, match: await createMatch({ players, ...matchFields }) };
}

export function getPointKey(app, team) {
  return app.getButton(`${app.t('live.broadcaster.point')}, ${TEAM_NAMES[team]}`);
}

/** Starts or resumes from the setup screen. */
export async function startBroadcast(app, actionKey = 'live.setup.start') {
  await app.press(app.t(actionKey));
  await expect(app.getButton(app.t('live.end.action'))).toBeVisible();
}

export async function openBroadcaster(openApp, host, match, actionKey) {
  const app = await openApp(host, { path: `/live/${match.id}/broadcast` });
  await startBroadcast(app, actionKey);
  return app;
}

export async function tapPoints(app, pointLog) {
  for (const team of pointLog) {
    await getPointKey(app, team).click();
  }
}

/** The ribbon row of `team`, when it shows `games` and `points`. */
export function getScoreRow(app, team, games, points) {
  const scoreText = app.t('live.score.current', { games, points });
  return app.getByRole('group', new RegExp(`^${TEAM_NAMES[team]},.* ${scoreText}$`));
}
