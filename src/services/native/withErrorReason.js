import { AppError } from '@rebond/functions/domain/AppError';

/** Runs `operation` and converts its failure to an `AppError` with the given `reason`. */
export async function withErrorReason(reason, operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(reason, `${reason}: ${cause?.message}`, { cause });
  }
}
