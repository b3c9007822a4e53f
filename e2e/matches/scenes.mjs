import { writeDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { getDemoAccount } from '../support/scenes.mjs';
import { createMatchWithPlayers, openSlot, pressKeys } from './steps.mjs';

/** Opens `path` as Camille and waits for the text of `textKey`. */
function createDemoScene(path, textKey) {
  return async (openApp) => {
    const app = await openApp(getDemoAccount('camille'), { path });
    await app.expectText(app.t(textKey));
    return app;
  };
}

const openPendingResult = createDemoScene(
  '/matches/demo-match-pending_validation',
  'matches.points.atStake',
);
const openScoreEntry = createDemoScene('/matches/demo-match-ready/score', 'matches.score.undo');
const openEditor = createDemoScene('/match-editor', 'matches.editor.courtHint');

async function openValidatedMatch(openApp) {
  const app = await openApp(getDemoAccount('camille'), { path: '/matches?tab=history' });
  await app
    .getText(/^Camille \/ \p{L}/u)
    .first()
    .click();
  await app.expectText(app.t('matches.points.moved'));
  return app;
}

/** Opens, as the player in `slotIndex`, a match that its creator asks to cancel. */
async function openCancellationRequest(openApp, slotIndex, textKey) {
  const { players, match, path } = await createMatchWithPlayers('in_progress');
  await writeDocument(`matches/${match.id}`, { cancellationRequestedBy: players[0].id });
  const app = await openApp(players[slotIndex], { path });
  await app.expectText(app.t('matches.points.atStake'));
  await app.expectText(app.t(textKey));
  return app;
}

async function enterScoreOffline(openApp) {
  const { players, match, path } = await createMatchWithPlayers('ready');
  const app = await openApp(players[0], { path });
  await app.expectText(app.t('matches.points.atStake'));
  await app.updateControls({ isOffline: true });
  await app.press(app.t('matches.actions.enterScore'));
  await pressKeys(app, [6, 3, 7, 5]);
  await app.press(app.t('matches.score.submit'));
  await app.expectText(app.t('matches.queue.stored'));
  return { app, match };
}

export const scenes = {
  upcoming: createDemoScene('/matches', 'matches.upcoming.toAnswer'),
  async 'upcoming-empty'(openApp) {
    const app = await openApp(await createPlayer({ region: 'Mayotte' }), { path: '/matches' });
    await app.expectText(app.t('matches.upcoming.noOpenMatch'));
    return app;
  },
  editor: openEditor,
  'editor-filled': createDemoScene('/match-editor?matchId=demo-match-ready', 'common.save'),
  async 'editor-picker'(openApp) {
    const app = await openEditor(openApp);
    await openSlot(app, 2);
    await app.expectText(app.t('matches.picker.recent'));
    return app;
  },
  'detail-invitation': createDemoScene('/matches/demo-match-invited', 'matches.points.atStake'),
  'detail-open': createDemoScene('/matches/demo-match-open-2', 'matches.actions.join'),
  'detail-ready': createDemoScene('/matches/demo-match-ready', 'matches.points.atStake'),
  'detail-pending': openPendingResult,
  'detail-disputed': createDemoScene('/matches/demo-match-disputed', 'matches.points.atStake'),
  async 'detail-cancelled'(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/matches/demo-match-cancelled' });
    await app.expectText('Léo / Camille');
    await app.expectText('Hugo / Yanis');
    return app;
  },
  'detail-validated': openValidatedMatch,
  'detail-unavailable': createDemoScene('/matches/deleted', 'matches.unavailable.title'),
  'detail-draft': createDemoScene('/matches/demo-match-draft', 'matches.notices.draft'),
  'cancellation-sent': (openApp) =>
    openCancellationRequest(openApp, 0, 'matches.actions.withdrawRequest'),
  'cancellation-received': (openApp) =>
    openCancellationRequest(openApp, 2, 'matches.actions.agreeToCancel'),
  async menu(openApp) {
    const { players, path } = await createMatchWithPlayers('invited');
    const app = await openApp(players[0], { path });
    await app.press(app.t('common.more'));
    await app.expectText(app.t('matches.actions.delete'));
    return app;
  },
  async rematch(openApp) {
    const app = await openValidatedMatch(openApp);
    await app.press(app.t('matches.actions.rematch'));
    await app.expectText(app.t('matches.editor.sendInvitations'));
    return app;
  },
  async dispute(openApp) {
    const app = await openPendingResult(openApp);
    await app.press(app.t('matches.actions.dispute'));
    await app.expectText(app.t('matches.dispute.subtitle'));
    return app;
  },
  async share(openApp) {
    const app = await openValidatedMatch(openApp);
    await app.press(app.t('common.share'));
    await app.expectText(app.t('matches.share.title'));
    return app;
  },
  async 'score-invalid'(openApp) {
    const app = await openScoreEntry(openApp);
    await pressKeys(app, [6, 3, 6, 5]);
    await app.expectText(app.t('errors.invalidSetScore'));
    return app;
  },
  async 'score-complete'(openApp) {
    const app = await openScoreEntry(openApp);
    await pressKeys(app, [6, 4, 3, 6, 7, 5]);
    await app.expectText(app.t('matches.score.nextStep'));
    return app;
  },
  'score-queued': async (openApp) => (await enterScoreOffline(openApp)).app,
  async 'score-conflict'(openApp) {
    const { app, match } = await enterScoreOffline(openApp);
    const otherScore = { state: 'in_progress', sets: [{ a: 4, b: 6 }], scoreVersion: 1 };
    await writeDocument(`matches/${match.id}`, otherScore);
    await app.updateControls({ isOffline: false });
    await app.expectText(app.t('matches.queue.conflict'));
    return app;
  },
};
