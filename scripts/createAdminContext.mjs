/** Loads the Admin SDK on demand, so that commands that need no Firebase start without it. */
export async function createAdminContext() {
  if (!process.env.GCLOUD_PROJECT) {
    throw new Error('GCLOUD_PROJECT is not set: set it to the id of the Firebase project.');
  }
  if (process.env.FIRESTORE_EMULATOR_HOST) {
    // The emulators need no credentials, so the SDK must not ask the cloud metadata server for any.
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  const { createContext } = await import('../functions/src/shared/createContext.js');
  const { vendorServices } = await import('../functions/vendorServices.js');
  return createContext(vendorServices);
}
