import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason, isTransientError } from '../../../api/errors';
import { useIsOnline } from '../../../api/useIsOnline';
import { useStoredValue } from '../../../api/useStoredValue';
import { useToast } from '../../../components';
import { sendScoreEntry } from '../api/matches';
import { getNextEntryToSend, markEntryRefused, removeEntry, SCORE_QUEUE } from '../scoreQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Sends the queued entries one at a time while the phone is online. Retries stop on unmount,
 * unlike those of a mutation, so an entry is never sent as the next account.
 */
export function useScoreSync() {
  const { t } = useTranslation();
  const { firebase } = useAccount();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const { value: queue, updateValue } = useStoredValue(SCORE_QUEUE);
  const nextOperationId = getNextEntryToSend(queue)?.operationId;

  /** Resolves false when the entry must be sent again. */
  const sendNextEntry = useEffectEvent(async () => {
    const entry = getNextEntryToSend(queue);
    try {
      await sendScoreEntry(firebase, entry);
    } catch (error) {
      if (isTransientError(error)) {
        return false;
      }
      showError(error);
      await updateValue((entries) => markEntryRefused(entries, entry, getErrorReason(error)));
      return true;
    }
    showToast(t(entry.isFinal ? 'matches.toasts.submitted' : 'matches.toasts.scoreSaved'));
    await updateValue((entries) => removeEntry(entries, entry));
    return true;
  });

  useEffect(() => {
    if (!isOnline || !nextOperationId) {
      return undefined;
    }
    let isActive = true;
    let timeoutId;
    async function sendWithRetries(retryDelayMs) {
      if (!(await sendNextEntry()) && isActive) {
        const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        timeoutId = setTimeout(() => sendWithRetries(nextDelayMs), retryDelayMs);
      }
    }
    sendWithRetries(FIRST_RETRY_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(timeoutId);
    };
  }, [isOnline, nextOperationId]);
}
