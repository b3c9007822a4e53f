import { useNavigation } from '@react-navigation/native';
import { canManageClub } from '@rebond/functions/domain/clubs/club';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryState, Screen } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useClubQuery } from '../hooks/useClubQuery';

/** Renders the screen `children(club, isManager)` once the club can be shown, or says why not. */
export function ClubGate({ clubId, title, skeleton, requiresManager, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useCurrentPlayer();
  const query = useClubQuery(clubId, { refetchOnMount: 'always' });
  const club = query.data;
  const isManager = Boolean(club) && canManageClub(club, userId);

  if (club && (isManager || !requiresManager)) {
    return children(club, isManager);
  }
  const stateName = club ? 'notManager' : 'notFound';
  return (
    <Screen isScrollable header={<Header title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="shield-off-outline"
            tone="neutral"
            title={t(`clubs.${stateName}.title`)}
            message={t(`clubs.${stateName}.message`)}
            actionLabel={t('clubs.browse')}
            onAction={() => navigation.replace('Clubs')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
