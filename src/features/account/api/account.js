import { callCommand } from '../../../api/callCommand';
import { watchUser } from '../../players/api/players';

/** Resolves the player's data as JSON text. */
export function exportData(firebase) {
  return callCommand(firebase, 'account', 'exportData', {});
}

/**
 * Resolves as soon as the profile is gone. The server then erases the rest by itself, so the phone
 * neither waits for that nor depends on the response arriving.
 */
export function deleteAccount(firebase, userId) {
  let stopWatching;
  return new Promise((resolve, reject) => {
    stopWatching = watchUser(firebase, userId)((user) => user?.deletedAt && resolve(), reject);
    callCommand(firebase, 'account', 'deleteAccount', {}).then(resolve, reject);
  }).finally(() => stopWatching());
}
