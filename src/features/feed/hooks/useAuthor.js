import { useNavigation } from '@react-navigation/native';
import { canDeletePost } from '@rebond/functions/domain/feed/posts';
import { useAccount } from '../../../api/AccountProvider';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { getAvatarProps } from '../../players/components/PlayerAvatar';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';

const LOADING_CLUB = { name: '…' };

/** The player or the club behind a post. `isOwn` is true for oneself and for a managed club. */
export function useAuthor({ authorType, authorId }) {
  const { userId } = useAccount();
  const navigation = useNavigation();
  const getPlayerName = usePlayerName();
  const isClub = authorType === 'club';
  const player = usePlayer(isClub ? null : authorId);
  const { data: club } = useClubQuery(isClub ? authorId : null);
  const isOwn = canDeletePost({ authorType, authorId }, userId, club);

  if (isClub) {
    const { name, logoUrl, isVerified } = club ?? LOADING_CLUB;
    return {
      name,
      shortName: name,
      avatarProps: { name, seed: authorId, uri: logoUrl, isPlaceholder: !club },
      isVerified,
      isOwn,
      openProfile: () => navigation.push('Club', { clubId: authorId }),
    };
  }
  return {
    name: getPlayerName(player),
    shortName: getPlayerName(player, 'first'),
    avatarProps: getAvatarProps(player),
    isOwn,
    openProfile: () => navigation.push('Player', { userId: authorId }),
  };
}
