import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useFollow } from '../hooks/useFollow';

export function FollowButton({ targetType = 'user', targetId, size = 'small', style }) {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow } = useFollow(targetType, targetId);

  return (
    <Button
      label={isFollowing ? t('players.following') : t('players.follow')}
      variant={isFollowing ? 'secondary' : 'primary'}
      size={size}
      style={style}
      onPress={toggleFollow}
    />
  );
}
