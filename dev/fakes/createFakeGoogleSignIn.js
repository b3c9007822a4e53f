import { AppError } from '@rebond/functions/domain/AppError';
import { createStore } from '../controls/createStore';

/** The Auth emulator accepts a JSON object of claims in place of a signed token. */
function createIdToken({ id, email, displayName }) {
  return JSON.stringify({ sub: id, email, email_verified: true, name: displayName });
}

/**
 * `pickerStore` holds `onChoose` while `AccountPicker` must be open. The picker calls it with
 * `{ account }`, `{ isOffline: true }`, or `{}` for a cancellation.
 */
export function createFakeGoogleSignIn(controls) {
  const pickerStore = createStore({ onChoose: null });

  async function requestChoice() {
    const { isOffline, selectedAccount } = controls.getState();
    if (isOffline || selectedAccount) {
      return { isOffline, account: selectedAccount };
    }
    const choice = await new Promise((onChoose) => pickerStore.update({ onChoose }));
    pickerStore.update({ onChoose: null });
    return choice;
  }

  return {
    pickerStore,
    async requestIdToken() {
      const { isOffline, account } = await requestChoice();
      if (isOffline) {
        throw new AppError('offline', 'Google sign-in failed: isOffline=true');
      }
      return account ? createIdToken(account) : null;
    },
    // The picker remembers no account, so there is no session to end.
    async signOut() {},
  };
}
