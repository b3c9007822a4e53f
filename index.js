import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClient } from './src/api/createFirebaseClient';
import { App } from './src/App';
import { createCrashReporter } from './src/services/native/crashReporter';
import { createDeviceServices } from './src/services/native/createDeviceServices';
import { createGoogleSignIn } from './src/services/native/googleSignIn';
import { readSettings } from './src/services/native/readSettings';

const settings = readSettings();
const crashReporter = createCrashReporter(settings.sentry);
const deviceServices = createDeviceServices();

const services = {
  ...deviceServices,
  crashReporter,
  googleSignIn: createGoogleSignIn(settings.googleSignIn),
  firebase: createFirebaseClient({
    options: settings.firebase,
    authPersistence: getReactNativePersistence(deviceServices.storage),
  }),
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
