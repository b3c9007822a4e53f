/** Resolves the Firebase Authentication record, or undefined when there is none. */
export async function readAuthUser({ auth }, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0];
}
