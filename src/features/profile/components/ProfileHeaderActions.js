import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { SafetyMenu } from '../../safety/components/SafetyMenu';
import { useShareProfile } from '../hooks/useShareProfile';

export function ProfileHeaderActions({ player, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareProfile = useShareProfile(player);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <IconButton icon="share-variant" label={t('profile.share')} onPress={shareProfile} />
      {isOwnProfile ? (
        <IconButton
          icon="cog-outline"
          label={t('profile.settings.title')}
          onPress={() => navigation.push('Settings')}
        />
      ) : (
        <>
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuVisible(true)}
          />
          <SafetyMenu
            isVisible={isMenuVisible}
            onClose={() => setIsMenuVisible(false)}
            targetType="user"
            targetId={player.id}
            blockableUserId={player.id}
          />
        </>
      )}
    </>
  );
}
