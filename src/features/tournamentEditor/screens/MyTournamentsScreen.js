import { useTranslation } from 'react-i18next';
import { Header, QueryState, Screen } from '../../../components';
import { NotPublisher } from '../components/NotPublisher';
import { PublishedTournaments } from '../components/PublishedTournaments';
import { usePublishers } from '../hooks/usePublishers';

export function MyTournamentsScreen() {
  const { t } = useTranslation();
  const query = usePublishers();

  if (query.data?.length > 0) {
    return <PublishedTournaments publishers={query.data} />;
  }
  return (
    <Screen isScrollable header={<Header title={t('tournamentEditor.mine.title')} />}>
      <QueryState query={query} skeleton="cards">
        {() => <NotPublisher />}
      </QueryState>
    </Screen>
  );
}
