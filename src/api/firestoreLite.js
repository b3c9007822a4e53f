// Firestore Lite sends a write as one request, without the full SDK's local copy and write queue.
// It neither orders nor retries writes, so the caller does both.
import { AppError } from '@rebond/functions/domain/AppError';
import { encodeTimes } from '@rebond/functions/domain/timeFields';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { assertOnline } from './errors';

// The full SDK retries these itself. Firestore Lite reports a network failure as 'unknown'.
const TRANSIENT_CODES = [
  'aborted',
  'cancelled',
  'internal',
  'resource-exhausted',
  'unauthenticated',
  'unknown',
];

export async function commitUpdate({ firestoreLite }, path, changes) {
  assertOnline();
  try {
    await updateDoc(doc(firestoreLite, path), encodeTimes(changes));
  } catch (error) {
    throw TRANSIENT_CODES.includes(error.code)
      ? new AppError('serverUnavailable', `Update failed: path=${path}, code=${error.code}`, {
          cause: error,
        })
      : error;
  }
}
