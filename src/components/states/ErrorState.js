import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../api/useErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('ui.error.title')}
      message={getErrorMessage(error)}
      actionLabel={onRetry && t('ui.retry')}
      onAction={onRetry}
    />
  );
}
