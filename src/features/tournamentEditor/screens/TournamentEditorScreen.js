import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryState, Screen } from '../../../components';
import { NotPublisher } from '../components/NotPublisher';
import { TournamentForm } from '../components/TournamentForm';
import { useEditorSetup } from '../hooks/useEditorSetup';

function NotEditable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="pencil-off"
      title={t('tournamentEditor.notEditable.title')}
      message={t('tournamentEditor.notEditable.message')}
      actionLabel={t('tournamentEditor.mine.title')}
      onAction={() => navigation.replace('MyTournaments')}
    />
  );
}

export function TournamentEditorScreen() {
  const { t } = useTranslation();
  const { params = {} } = useRoute();
  const { formProps, query, refusal } = useEditorSetup(params);
  const title = t(`tournamentEditor.titles.${params.tournamentId ? 'edit' : 'create'}`);

  if (formProps) {
    return <TournamentForm title={title} {...formProps} />;
  }
  return (
    <Screen isScrollable header={<Header title={title} backIcon="close" />}>
      <QueryState query={query} skeleton="detail">
        {() => (refusal === 'notPublisher' ? <NotPublisher /> : <NotEditable />)}
      </QueryState>
    </Screen>
  );
}
