import { SECOND_MS } from '@rebond/functions/domain/time';
import { isTransientError } from './errors';

export const RESEND_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Calls the idempotent `sendRequest` now and every `RESEND_INTERVAL_MS`, until one call succeeds or
 * fails with a permanent error. `onAnswer` then receives that error, or null.
 * Returns the function that stops, after which `onAnswer` is not called.
 */
export function sendUntilAnswered(sendRequest, onAnswer) {
  const intervalId = setInterval(attemptRequest, RESEND_INTERVAL_MS);
  let isStopped = false;

  function stopSending() {
    isStopped = true;
    clearInterval(intervalId);
  }

  function handleAnswer(error) {
    if (!isStopped) {
      stopSending();
      onAnswer(error);
    }
  }

  async function attemptRequest() {
    try {
      await sendRequest();
      handleAnswer(null);
    } catch (error) {
      if (!isTransientError(error)) {
        handleAnswer(error);
      }
    }
  }

  attemptRequest();
  return stopSending;
}
