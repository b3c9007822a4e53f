import { getDemoAccount } from '../support/scenes.mjs';

async function openSchedule(openApp, controls) {
  const app = await openApp(getDemoAccount('camille'), { path: '/schedule', controls });
  await app.expectText(app.t('schedule.reminderStatus.day'));
  return app;
}

export const scenes = {
  upcoming: (openApp) => openSchedule(openApp),
  'notifications-refused': (openApp) =>
    openSchedule(openApp, { deniedPermissions: ['notifications'] }),
  async options(openApp) {
    const app = await openSchedule(openApp);
    await app.press(app.t('schedule.options', { name: 'Open du Confluent' }));
    await app.expectText(app.t('schedule.changeReminder'));
    return app;
  },
  async empty(openApp) {
    const app = await openApp(getDemoAccount('ines'), { path: '/schedule' });
    await app.expectText(app.t('schedule.empty.upcoming.title'));
    return app;
  },
};
