import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../../components';
import { ScheduleButton } from '../../schedule/components/ScheduleButton';
import { useClubTournaments } from '../hooks/useClubTournaments';
import { TournamentCard } from './TournamentCard';

export function ClubTournaments({ clubId, header }) {
  const { t } = useTranslation();
  const { query, items } = useClubTournaments(clubId);
  return (
    <PagedList
      query={query}
      items={items}
      header={header}
      skeleton="cards"
      renderItem={({ item }) => (
        <TournamentCard tournament={item} trailing={<ScheduleButton tournament={item} />} />
      )}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t('tournaments.club.emptyTitle')}
          message={t('tournaments.club.emptyMessage')}
        />
      }
    />
  );
}
