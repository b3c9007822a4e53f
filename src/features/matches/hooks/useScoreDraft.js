import { areSetsEqual } from '@rebond/functions/domain/matches/sets';
import { useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { createDraft, enterGames, summarizeDraft } from '../scoreDraft';

/**
 * The keypad's state. It follows `baseScore` (`{ sets, baseVersion }`) until the first key, and
 * from then on keeps the version that the player saw. `proposedSets` prefill it.
 */
export function useScoreDraft(baseScore, proposedSets) {
  const { haptics } = useServices();
  const [edit, setEdit] = useState(null);
  const { draft, baseVersion } = edit ?? {
    draft: createDraft(proposedSets ?? baseScore.sets),
    baseVersion: baseScore.baseVersion,
  };
  const summary = summarizeDraft(draft);
  const setDraft = (nextDraft) => setEdit({ draft: nextDraft, baseVersion });

  function pressKey(gameCount) {
    const nextDraft = enterGames(draft, gameCount);
    const isRefused =
      nextDraft.activeIndex <= draft.activeIndex && summarizeDraft(nextDraft).invalidSetIndex >= 0;
    haptics.play(isRefused ? 'error' : 'selection');
    setDraft(nextDraft);
  }

  return {
    ...summary,
    draft,
    baseVersion,
    isChanged: !areSetsEqual(summary.sets, baseScore.sets),
    pressKey,
    selectCell: (activeIndex) => setDraft({ ...draft, activeIndex }),
    undo: () => setDraft(draft.previousDraft),
  };
}
