import { useRoute } from '@react-navigation/native';
import { PlayerGate } from '../components/PlayerGate';
import { PlayerProfile } from '../components/PlayerProfile';

export function PlayerScreen() {
  const userId = useRoute().params?.userId;
  return (
    <PlayerGate userId={userId} skeleton="profile">
      {(player) => <PlayerProfile key={player.id} player={player} />}
    </PlayerGate>
  );
}
