import { AppError } from '@rebond/functions/domain/AppError';
import { getCallableName } from '@rebond/functions/domain/deployment';
import { httpsCallable } from 'firebase/functions';
import { assertOnline } from './errors';

/** Runs a server command. A refusal rejects with an `AppError` that has the server's reason. */
export async function callCommand({ functions }, featureName, command, input) {
  assertOnline();
  try {
    const result = await httpsCallable(functions, getCallableName(featureName))({ command, input });
    return result.data;
  } catch (error) {
    const { reason, values } = error.details ?? {};
    throw reason ? new AppError(reason, error.message, { values, cause: error }) : error;
  }
}
