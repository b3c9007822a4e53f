import { useNavigation } from '@react-navigation/native';
import { createDeepLink, paths } from '@rebond/functions/domain/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useFollow } from '../../players/hooks/useFollow';
import { SafetyMenu } from '../../safety/components/SafetyMenu';

function ManagerMenu({ club, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFollowing, toggleFollow } = useFollow('club', club.id);
  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.push(routeName, { clubId: club.id }),
  });

  const actions = [
    createLink(t('clubs.editor.editTitle'), 'pencil', 'ClubEditor'),
    createLink(t('clubs.managers.title'), 'shield-account', 'ClubManagers'),
    createLink(t('clubs.profile.addTournament'), 'trophy', 'TournamentEditor'),
    {
      label: t(isFollowing ? 'clubs.profile.unfollow' : 'clubs.profile.follow'),
      icon: isFollowing ? 'bell-minus' : 'bell-plus',
      onPress: toggleFollow,
    },
  ];
  return <ActionSheet title={club.name} actions={actions} {...sheetProps} />;
}

export function ClubHeaderActions({ club, isManager }) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuProps = { isVisible: isMenuVisible, onClose: () => setIsMenuVisible(false) };
  const link = createDeepLink(paths.club(club.id));

  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('common.share')}
        onPress={() =>
          shareSheet
            .shareText(t('clubs.profile.shareMessage', { name: club.name, link }))
            .catch(showError)
        }
      />
      <IconButton
        icon={isManager ? 'cog-outline' : 'dots-horizontal'}
        label={t(isManager ? 'clubs.profile.manage' : 'clubs.profile.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      {isManager ? (
        <ManagerMenu club={club} {...menuProps} />
      ) : (
        <SafetyMenu targetType="club" targetId={club.id} {...menuProps} />
      )}
    </>
  );
}
