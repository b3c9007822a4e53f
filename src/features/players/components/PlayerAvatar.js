import { Avatar } from '../../../components';

/** `player` comes from `usePlayers`: it may be null, loading or deleted. */
export function getAvatarProps(player) {
  return player?.displayName
    ? { name: player.displayName, seed: player.id, uri: player.avatarUrl }
    : { isPlaceholder: true };
}

export function PlayerAvatar({ player, ...avatarProps }) {
  return <Avatar {...getAvatarProps(player)} {...avatarProps} />;
}
