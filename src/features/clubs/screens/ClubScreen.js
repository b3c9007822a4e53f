import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../../components';
import { AuthorPosts } from '../../feed/components/AuthorPosts';
import { ClubLeaderboard } from '../../ranking/components/ClubLeaderboard';
import { ClubTournaments } from '../../tournaments/components/ClubTournaments';
import { ClubGate } from '../components/ClubGate';
import { ClubHeaderActions } from '../components/ClubHeaderActions';
import { ClubSummary } from '../components/ClubSummary';
import { CLUB_TABS, ClubTabs } from '../components/ClubTabs';
import { PhotoGrid } from '../components/PhotoGrid';

function NoPosts({ club, isManager, tab }) {
  const { t } = useTranslation();
  if (club.isArchived) {
    return <EmptyState icon={tab.icon} tone="neutral" title={t('clubs.empty.archived')} />;
  }
  const audience = isManager ? 'manager' : 'visitor';
  return (
    <EmptyState
      icon={tab.icon}
      title={t(`clubs.empty.${tab.name}.title`)}
      message={t(`clubs.empty.${tab.name}.${audience}`)}
    />
  );
}

function TabContent({ header, ...tabProps }) {
  const { club, tab } = tabProps;
  const empty = <NoPosts {...tabProps} />;
  switch (tab.name) {
    case 'photos':
      return <PhotoGrid clubId={club.id} header={header} empty={empty} />;
    case 'tournaments':
      return <ClubTournaments clubId={club.id} header={header} />;
    case 'ranking':
      return <ClubLeaderboard clubId={club.id} header={header} />;
    default:
      return (
        <AuthorPosts
          authorType="club"
          authorId={club.id}
          kinds={[tab.postKind]}
          header={header}
          empty={empty}
        />
      );
  }
}

export function ClubScreen() {
  const { t } = useTranslation();
  const { clubId } = useRoute().params;
  const [tab, setTab] = useState(CLUB_TABS[0]);
  const title = t('clubs.profile.title');

  return (
    <ClubGate clubId={clubId} title={title} skeleton="profile">
      {(club, isManager) => (
        <Screen
          header={
            <Header
              title={title}
              actions={<ClubHeaderActions club={club} isManager={isManager} />}
            />
          }
        >
          <TabContent
            club={club}
            isManager={isManager}
            tab={tab}
            header={
              <>
                <ClubSummary club={club} isManager={isManager} tab={tab} />
                <ClubTabs value={tab} onChange={setTab} />
              </>
            }
          />
        </Screen>
      )}
    </ClubGate>
  );
}
