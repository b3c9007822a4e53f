import { expect } from '../support/fixtures.mjs';

export async function chooseRegion(app, regionName) {
  await app.press(new RegExp(`^${app.t('players.fields.region')}`));
  await app.press(regionName, 'radio');
  await expect(app.getByRole('dialog')).toBeHidden();
}
