import { Avatar } from '../../../components';

export function ClubLogo({ club, ...avatarProps }) {
  return <Avatar name={club.name} seed={club.id} uri={club.logoUrl} {...avatarProps} />;
}
