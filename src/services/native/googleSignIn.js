import NetInfo from '@react-native-community/netinfo';
import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { AppError } from '@rebond/functions/domain/AppError';

// CommonStatusCodes.NETWORK_ERROR of Google Play services, which `statusCodes` omits.
const ANDROID_NETWORK_ERROR_CODE = '7';

async function assertOnline() {
  const { isConnected } = await NetInfo.refresh();
  if (isConnected === false) {
    throw new AppError('offline', 'Google sign-in requires a network: isConnected=false');
  }
}

function getErrorReason(code) {
  if (code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) return 'playServicesUnavailable';
  return code === ANDROID_NETWORK_ERROR_CODE ? 'offline' : 'signInFailed';
}

async function requestIdToken() {
  await assertOnline();
  let response;
  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    response = await GoogleSignin.signIn();
  } catch (cause) {
    await assertOnline();
    throw new AppError(getErrorReason(cause.code), `Google sign-in failed: code=${cause.code}`, {
      cause,
    });
  }
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) {
    throw new AppError('signInFailed', 'Google sign-in returned no idToken: check webClientId');
  }
  return response.data.idToken;
}

export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    requestIdToken,
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
