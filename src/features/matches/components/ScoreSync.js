import { useScoreSync } from '../hooks/useScoreSync';

export function ScoreSync() {
  useScoreSync();
  return null;
}
