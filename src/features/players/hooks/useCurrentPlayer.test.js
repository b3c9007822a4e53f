import { renderWithProviders } from '../../../testing/renderWithProviders';
import { watchRelations, watchUser } from '../api/players';
import { useOwnUserQuery } from './useCurrentPlayer';

jest.mock('../api/players');

function AccountLoader() {
  useOwnUserQuery();
  return null;
}

test('the relations are requested before the user document arrives', async () => {
  const openRelationsListener = jest.fn(() => () => {});
  watchRelations.mockReturnValue(openRelationsListener);
  watchUser.mockReturnValue(() => () => {});
  await renderWithProviders(<AccountLoader />, { isOnline: true });
  expect(openRelationsListener).toHaveBeenCalledTimes(1);
});
