import { getDemoAccount } from '../support/scenes.mjs';

const STEP_NAMES = ['format', 'dates', 'venue', 'registration'];

async function openStep(openApp, stepName, parameterName = 'duplicateOfId') {
  const path = `/tournament-editor?${parameterName}=demo-tournament-1`;
  const app = await openApp(getDemoAccount('manager'), { path });
  for (const name of STEP_NAMES) {
    await app.expectText(app.t(`tournamentEditor.steps.${name}.title`));
    if (name === stepName) {
      break;
    }
    await app.press(app.t('common.continue'));
  }
  return app;
}

export const scenes = {
  async 'format-errors'(openApp) {
    const app = await openApp(getDemoAccount('organizer'), { path: '/tournament-editor' });
    await app.press(app.t('common.continue'));
    await app.expectText(app.t('validation.required'));
    return app;
  },
  'edit-dates': (openApp) => openStep(openApp, 'dates', 'tournamentId'),
  venue: (openApp) => openStep(openApp, 'venue'),
  async 'position-picker'(openApp) {
    const app = await openStep(openApp, 'venue');
    await app.press(new RegExp(`^${app.t('tournamentEditor.fields.lat')}`));
    await app.expectText(app.t('tournamentMap.position.confirm'));
    return app;
  },
  registration: (openApp) => openStep(openApp, 'registration'),
  async resumed(openApp) {
    const app = await openStep(openApp, 'registration');
    await app.updateControls({ isOffline: true });
    await app.press(app.t('tournamentEditor.publish'));
    await app.waitForStoredText('"value":{"tournamentId"');
    await app.updateControls({ isOffline: false });
    await app.open('/tournament-editor');
    await app.expectText(app.t('tournamentEditor.resumed'));
    return app;
  },
  async 'my-tournaments'(openApp) {
    const app = await openApp(getDemoAccount('manager'), { path: '/my-tournaments' });
    await app.expectText('Nocturne des Canuts');
    return app;
  },
  async 'not-publisher'(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/my-tournaments' });
    await app.expectText(app.t('tournamentEditor.notPublisher.title'));
    return app;
  },
};
