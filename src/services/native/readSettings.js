import { Platform } from 'react-native';

/** Reads the settings of .env.example, and throws an error that names each missing one. */
export function readSettings() {
  // The bundler inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    ...(Platform.OS === 'ios' && {
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  };
  const missingNames = Object.keys(values).filter((name) => !values[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleSignIn: {
      webClientId: values.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: values.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    sentry: { dsn: values.EXPO_PUBLIC_SENTRY_DSN },
  };
}
