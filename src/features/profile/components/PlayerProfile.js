import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen, UnderlineTabs } from '../../../components';
import { AuthorPosts } from '../../feed/components/AuthorPosts';
import { PlayerRecord } from '../../history/components/PlayerRecord';
import { useRefreshResults } from '../../history/hooks/useRefreshResults';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { ProfileHeaderActions } from './ProfileHeaderActions';
import { ProfileSummary } from './ProfileSummary';

const TABS = ['record', 'posts'];

function NoPosts({ player, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={false}
      title={t('profile.noPosts.title')}
      message={t(isOwnProfile ? 'profile.noPosts.own' : 'profile.noPosts.other', {
        name: player.displayName,
      })}
      actionLabel={isOwnProfile && t('profile.noPosts.action')}
      onAction={() => navigation.push('PostComposer')}
    />
  );
}

export function PlayerProfile({ player, isTabRoot }) {
  const { t } = useTranslation();
  const refreshResults = useRefreshResults();
  const [tab, setTab] = useState('record');
  const profileProps = { player, isOwnProfile: player.id === useCurrentPlayer().id };
  const tabOptions = TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }));

  const header = (
    <Header
      title={t('tabs.Profile')}
      isLarge={isTabRoot}
      actions={<ProfileHeaderActions {...profileProps} />}
    />
  );
  const summary = (
    <>
      <ProfileSummary {...profileProps} />
      <UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />
    </>
  );

  if (tab === 'posts') {
    return (
      <Screen header={header} hasTabBar={isTabRoot}>
        <AuthorPosts
          authorType="user"
          authorId={player.id}
          header={summary}
          empty={<NoPosts {...profileProps} />}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} hasTabBar={isTabRoot} isScrollable onRefresh={refreshResults}>
      {summary}
      <PlayerRecord userId={player.id} />
    </Screen>
  );
}
