import { getDemoAccount } from '../support/scenes.mjs';

function createScene(accountName, path, textKey) {
  return async (openApp) => {
    const app = await openApp(getDemoAccount(accountName), { path });
    await app.expectText(app.t(textKey));
    return app;
  };
}

export const scenes = {
  delete: createScene('camille', '/delete-account', 'account.delete.heading'),
  'delete-sole-manager': createScene('manager', '/delete-account', 'account.delete.willBeArchived'),
  export: createScene('camille', '/export', 'account.export.heading'),
  terms: createScene('camille', '/terms', 'account.terms.summaryTitle'),
  privacy: createScene('camille', '/privacy', 'account.privacy.summaryTitle'),
};
