import { createContext, useContext } from 'react';

/** Carries the score past the stage, so that a point renders only the components that show it. */
export const LiveScoreContext = createContext(null);

export function useLiveScore() {
  return useContext(LiveScoreContext);
}
