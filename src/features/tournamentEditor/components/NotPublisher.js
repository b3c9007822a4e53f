import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export function NotPublisher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="whistle"
      title={t('tournamentEditor.notPublisher.title')}
      message={t('tournamentEditor.notPublisher.message')}
      actionLabel={t('tournamentEditor.notPublisher.action')}
      onAction={() => navigation.push('OrganizerRequest')}
    />
  );
}
