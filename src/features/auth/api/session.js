import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import { callCommand } from '../../../api/callCommand';

export function watchSignedInUser({ auth }, onUser) {
  return onAuthStateChanged(auth, onUser);
}

export function getGoogleName({ auth }) {
  return auth.currentUser?.displayName ?? '';
}

export function signInWithGoogleToken({ auth }, idToken) {
  return signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}

export function signOutOfFirebase({ auth }) {
  return signOut(auth);
}

export function createProfile(firebase, input) {
  return callCommand(firebase, 'players', 'createProfile', input);
}
