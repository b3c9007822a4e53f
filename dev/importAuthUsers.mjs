/** Registers Google accounts in the Auth emulator, so that each one signs in under its `id`. */
export function importAuthUsers(auth, accounts) {
  return auth.importUsers(
    accounts.map(({ id, displayName }) => ({
      uid: id,
      displayName,
      providerData: [{ providerId: 'google.com', uid: id }],
    })),
  );
}
