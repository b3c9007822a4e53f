import { callCommand } from '../../../api/callCommand';
import { watchUser } from '../../players/api/players';
import { deleteAccount } from './account';

jest.mock('../../../api/callCommand');
jest.mock('../../players/api/players');

const stopWatching = jest.fn();
let emitUser;

beforeEach(() => {
  jest.resetAllMocks();
  watchUser.mockReturnValue((onUser) => {
    emitUser = onUser;
    return stopWatching;
  });
});

test('deleteAccount resolves once the profile is gone, although the response is lost', async () => {
  callCommand.mockReturnValue(new Promise(() => {}));
  const deletion = deleteAccount({}, 'camille');
  emitUser({ id: 'camille', deletedAt: 1 });
  await deletion;
  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('deleteAccount rejects when the request fails and the profile remains', async () => {
  callCommand.mockRejectedValue({ reason: 'offline' });
  const deletion = deleteAccount({}, 'camille');
  emitUser({ id: 'camille' });
  await expect(deletion).rejects.toEqual({ reason: 'offline' });
});
