/** Resolves the Firebase Authentication record, or undefined when there is none. */
export async function readAuthUser({ auth }, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0];
}

/** Resolves the ids of the Google accounts that sign in as `userId`, without name or email. */
export async function readProviderIdentities(context, userId) {
  const { providerData = [] } = (await readAuthUser(context, userId)) ?? {};
  return providerData.map(({ providerId, uid }) => ({ providerId, uid }));
}

export async function deleteAuthUser(context, userId) {
  if (await readAuthUser(context, userId)) {
    await context.auth.deleteUser(userId);
  }
}

/** Creates a disabled record, so that Authentication refuses `identities` a new account. */
export async function createDisabledAuthUser({ auth }, userId, identities) {
  const { errors } = await auth.importUsers([
    { uid: userId, disabled: true, providerData: identities },
  ]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
}
