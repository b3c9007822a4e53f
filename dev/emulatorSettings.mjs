export const PROJECT_ID = 'demo-rebond';
export const HOST = '127.0.0.1';

/** The emulator ports repeat those of firebase.dev.json, which the Firebase CLI reads. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  metro: 8081,
  devServer: 8090,
};

/** Points the Admin SDK at the emulators and keeps it from probing the cloud metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
