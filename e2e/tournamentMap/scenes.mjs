import { getDemoAccount } from '../support/scenes.mjs';

const getListButton = (app) => app.getButton(/^(See|Voir les) \d/);

async function openMap(openApp, controls) {
  const app = await openApp(getDemoAccount('camille'), { path: '/map', controls });
  await getListButton(app).waitFor();
  return app;
}

async function chooseFilter(app, name, optionLabel) {
  await app.press(new RegExp(`^${app.t(`tournamentMap.filters.${name}`)}`));
  await app.press(optionLabel, 'radio');
}

export const scenes = {
  nearby: (openApp) => openMap(openApp),
  'without-location': (openApp) => openMap(openApp, { deniedPermissions: ['location'] }),
  async venue(openApp) {
    const app = await openMap(openApp, { position: { lat: 45.72, lng: 4.82 } });
    await chooseFilter(app, 'radiusKm', '5\u00a0km');
    await app.press(/^Club du Confluent, /);
    await app.expectText('Open du Confluent');
    return app;
  },
  async 'area-list'(openApp) {
    const app = await openMap(openApp);
    await getListButton(app).click();
    await app.expectText(app.t('tournamentMap.area'));
    return app;
  },
  async empty(openApp) {
    const controls = { position: { lat: 46.3, lng: -2.2 } };
    const app = await openApp(getDemoAccount('camille'), { path: '/map', controls });
    await app.expectText(app.t('tournamentMap.empty.area'));
    return app;
  },
};
