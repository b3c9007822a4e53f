import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { PlayerProfile } from '../components/PlayerProfile';

export function ProfileScreen() {
  return <PlayerProfile player={useCurrentPlayer()} isTabRoot />;
}
