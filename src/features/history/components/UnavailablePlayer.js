import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

export function UnavailablePlayer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-off"
      tone="neutral"
      title={t('errors.playerUnavailable')}
      actionLabel={t('history.goBack')}
      onAction={navigation.goBack}
    />
  );
}
