import { createId } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { chooseRegion } from './onboarding.mjs';

async function openOnboarding(openApp, completedStepCount) {
  const app = await openApp({ id: createId(), displayName: 'Alex Nouveau' });
  await chooseRegion(app, 'Auvergne-Rhône-Alpes');
  for (const stepName of ['game', 'location'].slice(0, completedStepCount)) {
    await app.press(app.t('common.continue'));
    await app.expectText(app.t(`auth.onboarding.${stepName}.title`));
  }
  return app;
}

export const scenes = {
  async 'sign-in'(openApp) {
    const app = await openApp(null);
    await app.expectText(app.t('auth.signIn.tagline'));
    return app;
  },
  async 'sign-in-offline'(openApp) {
    const app = await openApp(null, { controls: { isOffline: true } });
    await app.press(app.t('auth.signIn.continueWithGoogle'));
    await app.expectText(app.t('errors.offline'));
    return app;
  },
  'onboarding-identity': (openApp) => openOnboarding(openApp, 0),
  async 'onboarding-club'(openApp) {
    const app = await openOnboarding(openApp, 0);
    await app.page.getByText(app.t('players.fields.homeClubPlaceholder')).click();
    await app.expectText('Padel des Canuts');
    return app;
  },
  'onboarding-game': (openApp) => openOnboarding(openApp, 1),
  'onboarding-location': (openApp) => openOnboarding(openApp, 2),
  async suspended(openApp) {
    const app = await openApp(await createPlayer({ suspendedAt: 1 }));
    await app.expectText(app.t('auth.suspended.title'));
    return app;
  },
};
