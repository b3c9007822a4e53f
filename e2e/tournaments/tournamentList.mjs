import { expect } from '@playwright/test';

export const getCards = (app) => app.page.getByTestId('tournament-card').filter({ visible: true });

/** Resolves the accessible name of each mounted card. */
export function getCardLabels(app) {
  return getCards(app).evaluateAll((cards) =>
    cards.map((card) => card.querySelector('[role=button]').getAttribute('aria-label')),
  );
}

/** The result count appears once the catalog has loaded. */
export function waitForCatalog(app) {
  const unit = app.t('tournaments.list.countUnit', { count: 1 });
  return expect(app.getText(new RegExp(`^\\d[\\d,\\s]* ${unit}s?$`))).toBeVisible();
}

export async function openTournaments(openApp, account, options) {
  const app = await openApp(account, { path: '/tournaments', ...options });
  await waitForCatalog(app);
  return app;
}

export function typeSearch(app, queryText) {
  return app.fill(app.t('tournaments.search.placeholder'), queryText);
}

/** Presses the filter sheet's main button: “Show 12 results”. */
export async function applyFilterSheet(app) {
  const sheet = app.page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^\D+ \d[\d,\s]* \D+s$/ }).click();
  await expect(sheet).toBeHidden();
}

export function scrollList(app, distance) {
  return app.page.getByTestId('tournament-list').evaluate(async (list, top) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    scroller.scrollTop += top;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);
}
