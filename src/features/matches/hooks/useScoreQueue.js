import { useAccount } from '../../../api/AccountProvider';
import { createDocumentId } from '../../../api/firestore';
import { useStoredValue } from '../../../api/useStoredValue';
import { addEntry, removeMatchEntries, SCORE_QUEUE } from '../scoreQueue';

/** Every score goes through this queue, online or not. Each function resolves once it is stored. */
export function useScoreQueue() {
  const { firebase } = useAccount();
  const { value: queue, updateValue } = useStoredValue(SCORE_QUEUE);

  function createEntry({ id: matchId, venueText, teamA, teamB }, { sets, isFinal, baseVersion }) {
    const score = { operationId: createDocumentId(firebase), baseVersion, sets, isFinal };
    return { ...score, matchId, venueText, teamA, teamB, failureReason: null };
  }

  function enqueueScore(match, score) {
    const entry = createEntry(match, score);
    return updateValue((entries) => addEntry(entries, entry));
  }

  /** Sends `refusedEntry` again, over the score of `match` that the player has now seen. */
  function resendEntry(match, refusedEntry) {
    const entry = createEntry(match, { ...refusedEntry, baseVersion: match.scoreVersion });
    return updateValue((entries) => [...removeMatchEntries(entries, match.id), entry]);
  }

  return {
    queue,
    refusedEntries: queue.filter((entry) => entry.failureReason),
    enqueueScore,
    resendEntry,
    dismissEntry: ({ matchId }) => updateValue((entries) => removeMatchEntries(entries, matchId)),
  };
}
