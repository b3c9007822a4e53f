import { getDemoAccount } from '../support/scenes.mjs';

function createScene(accountName, path, textKey) {
  return async (openApp) => {
    const app = await openApp(getDemoAccount(accountName), { path });
    await app.expectText(app.t(textKey));
    return app;
  };
}

function createLegalScene(name) {
  return async (openApp) => {
    const app = await openApp(null);
    await app.press(app.t(`auth.signIn.${name}`), 'link');
    await app.expectText(app.t(`account.${name}.summaryTitle`));
    return app;
  };
}

export const scenes = {
  delete: createScene('camille', '/delete-account', 'account.delete.heading'),
  'delete-sole-manager': createScene('manager', '/delete-account', 'account.delete.willBeArchived'),
  export: createScene('camille', '/export', 'account.export.heading'),
  terms: createLegalScene('terms'),
  privacy: createLegalScene('privacy'),
};
